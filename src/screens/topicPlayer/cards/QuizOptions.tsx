import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { OptionCard } from '@/components/OptionCard';
import type { QuizCard } from '@/domain/topics/topic';

import { styles } from '../TopicPlayerScreen.styles';

interface QuizOptionsProps {
  card: QuizCard;
  answerIndex: number | undefined;
  onAnswer: (optionIndex: number) => void;
}

/** After an answer, the correct option is marked, and a different answer is labelled. */
export function QuizOptions({ card, answerIndex, onAnswer }: QuizOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={card.body} style={styles.options}>
      {card.options.map((option, index) => {
        const isCorrect = index === card.correctIndex;
        const isMarked = answerIndex !== undefined && isCorrect;
        return (
          <OptionCard
            key={index}
            label={option}
            isSelected={isMarked}
            onPress={() => onAnswer(index)}
          >
            {isMarked && <Badge tone="brand" label={t('topic.correctAnswer')} />}
            {index === answerIndex && !isCorrect && (
              <Badge tone="gold" label={t('topic.yourAnswer')} />
            )}
          </OptionCard>
        );
      })}
    </View>
  );
}
