import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Topic } from '@/domain/topics/topic';
import { useIsLocked } from '@/hooks/useIsLocked';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useStyles } from './DiscoverScreen.styles';
import { TopicCover } from './TopicCover';
import { TopicStatus } from './TopicStatus';

interface TopicTileProps {
  topic: Topic;
  isNew: boolean;
}

export function TopicTile({ topic, isNew }: TopicTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isLocked = useIsLocked(topic);
  return (
    <Card
      style={styles.tile}
      onPress={() => navigation.navigate('TopicPlayer', { topicId: topic.id })}
    >
      <TopicCover topic={topic} />
      <View style={styles.texts}>
        <Text variant="label" color="brandText">
          {t(`discover.categoryLabels.${topic.category}`)}
        </Text>
        <Text variant="bodyStrong" style={styles.title}>
          {topic.title}
        </Text>
        <TopicStatus topic={topic} />
      </View>
      <View style={styles.coverBadges}>
        {isNew && (
          <View style={styles.newBadge}>
            <Text variant="small" color="onAccent">
              {t('discover.new')}
            </Text>
          </View>
        )}
        {isLocked && (
          <View role="img" aria-label={t('premium.locked')} style={styles.lock}>
            <Icon icon={Lock} size={14} color="onNight" />
          </View>
        )}
      </View>
    </Card>
  );
}
