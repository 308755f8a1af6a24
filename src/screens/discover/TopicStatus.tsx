import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { Topic } from '@/domain/topics/topic';
import { useTopicProgress } from '@/hooks/useTopicProgress';

import { useStyles } from './DiscoverScreen.styles';

export function TopicStatus({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { completed, lastCard, cardCount } = useTopicProgress(topic);

  if (completed) {
    return (
      <View style={styles.status}>
        <Icon icon={CircleCheck} size={15} color="brandText" />
        <Text variant="captionStrong" color="brandText">
          {t('discover.completed')}
        </Text>
      </View>
    );
  }

  const hasStarted = lastCard > 0;
  return (
    <>
      <Text variant="caption" color="textTertiary">
        {hasStarted
          ? t('topic.position', { position: lastCard + 1, cardCount })
          : t('discover.cardCount', { cardCount })}
      </Text>
      {hasStarted && <ProgressBar progress={(lastCard + 1) / cardCount} />}
    </>
  );
}
