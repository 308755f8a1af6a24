import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArabicText } from '@/components/ArabicText';
import { LinkRow } from '@/components/LinkRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { RootLetterTiles } from '@/components/quran/RootLetterTiles';
import type { RootCard } from '@/domain/topics/topic';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function RootBreakdown({ card }: { card: RootCard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { root: letters, family, occurrenceCount } = card;
  return (
    <>
      <RootLetterTiles letters={letters} />
      <ListGroup>
        {family.map(word => (
          <ListRow key={word.arabic} title={word.german} subtitle={word.transliteration}>
            <ArabicText size={24}>{word.arabic}</ArabicText>
          </ListRow>
        ))}
        <LinkRow
          title={t('topic.openRoot')}
          value={
            occurrenceCount === undefined ? undefined : t('root.frequency', { occurrenceCount })
          }
          onPress={() => navigation.push('Root', { letters })}
        />
      </ListGroup>
    </>
  );
}
