import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { BackButton } from './BackButton';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { HeaderBar } from './HeaderBar';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface NotFoundViewProps {
  title: string;
  message: string;
}

/** The whole screen for a route whose parameters name nothing, usually after a deep link. */
export function NotFoundView({ title, message }: NotFoundViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <HeaderBar>
        <BackButton />
      </HeaderBar>
      <ScrollContent>
        <EmptyState icon={SearchX} title={title} message={message}>
          <Button
            label={t('notFound.openToday')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
