import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundView } from '@/components/NotFoundView';
import { useTopics } from '@/hooks/useTopics';
import type { StackScreenProps } from '@/navigation/routes';

import { PremiumGate } from '../paywall/PremiumGate';
import { TopicPlayer } from './TopicPlayer';

export function TopicPlayerScreen({ route }: StackScreenProps<'TopicPlayer'>): ReactElement {
  const { t } = useTranslation();
  const topic = useTopics().find(({ id }) => id === route.params.topicId);
  if (!topic)
    return <NotFoundView title={t('topic.notFound')} message={t('topic.notFoundMessage')} />;
  return (
    <PremiumGate item={topic}>
      <TopicPlayer topic={topic} />
    </PremiumGate>
  );
}
