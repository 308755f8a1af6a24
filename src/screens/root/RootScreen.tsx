import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundView } from '@/components/NotFoundView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { findRoot } from '@/content/lexicon';
import { transliterateRoot } from '@/domain/lexicon/rootLetters';
import type { StackScreenProps } from '@/navigation/routes';

import { RootDetails } from './RootDetails';

export function RootScreen({ route }: StackScreenProps<'Root'>): ReactElement {
  const { t } = useTranslation();
  const root = findRoot(route.params.letters);
  if (!root) return <NotFoundView title={t('root.notFound')} message={t('root.notFoundMessage')} />;
  return (
    <Screen>
      <ScreenHeader
        title={t('root.title', { letters: transliterateRoot(root.letters) })}
        subtitle={t('root.frequency', { occurrenceCount: root.occurrenceCount })}
      />
      <RootDetails key={root.letters} root={root} />
    </Screen>
  );
}
