import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import type { TopicProgress } from '@/domain/topics/topicProgress';
import { spacing } from '@/theme';

import { SaveTopicButton } from './SaveTopicButton';

interface PlayerButtonsProps {
  progress: TopicProgress;
  onStep: (step: 1 | -1) => void;
  onFinish: () => void;
}

export function PlayerButtons({ progress, onStep, onFinish }: PlayerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { topicId, lastCard: cardIndex, cardCount } = progress;
  const isLastCard = cardIndex === cardCount - 1;
  return (
    <View style={styles.buttons}>
      {isLastCard && <SaveTopicButton topicId={topicId} />}
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('topic.previousCard')}
          disabled={cardIndex === 0}
          onPress={() => onStep(-1)}
        />
        <View style={styles.mainButton}>
          <Button
            label={t(isLastCard ? 'common.done' : 'common.continue')}
            onPress={isLastCard ? onFinish : () => onStep(1)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainButton: { flex: 1 },
});
