import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeaderBar } from '@/components/HeaderBar';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import type { TopicProgress } from '@/domain/topics/topicProgress';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { styles } from './TopicPlayerScreen.styles';

export function PlayerHeader({ progress }: { progress: TopicProgress }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { lastCard, cardCount } = progress;
  return (
    <HeaderBar>
      <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
      <View
        accessible
        role="progressbar"
        aria-label={t('topic.position', { position: lastCard + 1, cardCount })}
        style={styles.segments}
      >
        {Array.from({ length: cardCount }, (_, index) => (
          <View key={index} style={styles.grow}>
            <ProgressBar progress={index <= lastCard ? 1 : 0} />
          </View>
        ))}
      </View>
    </HeaderBar>
  );
}
