import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SwipeArea } from '@/components/SwipeArea';
import { Text } from '@/components/Text';
import { getElementAt } from '@/domain/getElementAt';
import type { Topic } from '@/domain/topics/topic';
import { answerQuiz, moveToCard, rewindTopic } from '@/domain/topics/topicProgress';
import { useAnalytics } from '@/hooks/useAnalytics';
import { useTopicProgress } from '@/hooks/useTopicProgress';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppStore } from '@/store/StoresContext';

import { CardContent } from './cards/CardContent';
import { QuizOptions } from './cards/QuizOptions';
import { PlayerButtons } from './PlayerButtons';
import { PlayerFooter } from './PlayerFooter';
import { PlayerHeader } from './PlayerHeader';
import { styles } from './TopicPlayerScreen.styles';

export function TopicPlayer({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const trackEvent = useAnalytics();
  const saveProgress = useAppStore('topicProgress', state => state.saveProgress);
  const progress = useTopicProgress(topic);
  const cardIndex = progress.lastCard;
  const card = getElementAt(topic.cards, cardIndex);
  const answerIndex = progress.quizAnswers[cardIndex];

  function moveByStep(step: 1 | -1): void {
    const nextProgress = moveToCard(progress, cardIndex + step);
    if (nextProgress.completed && !progress.completed) trackEvent('topic_completed');
    saveProgress(nextProgress);
    // The screen reader's focus stays on the pressed button while the card changes.
    AccessibilityInfo.announceForAccessibility(
      t('topic.position', { position: nextProgress.lastCard + 1, cardCount: topic.cards.length }),
    );
  }

  function finishTopic(): void {
    navigation.goBack();
    saveProgress(rewindTopic(progress));
  }

  return (
    <Screen>
      <PlayerHeader progress={progress} />
      <SwipeArea onSwipe={moveByStep}>
        <Animated.View key={cardIndex} entering={FadeIn.duration(220)} style={styles.grow}>
          <ScrollContent>
            <CardContent card={card} />
            {card.type === 'quiz' && (
              <QuizOptions
                card={card}
                answerIndex={answerIndex}
                onAnswer={index => saveProgress(answerQuiz(progress, topic, index))}
              />
            )}
            <Text variant="caption" color="textTertiary">
              {t('topic.sources', { sourceNames: topic.sourceNames.join(', ') })}
            </Text>
          </ScrollContent>
        </Animated.View>
      </SwipeArea>
      <PlayerFooter card={card} answerIndex={answerIndex}>
        <PlayerButtons progress={progress} onStep={moveByStep} onFinish={finishTopic} />
      </PlayerFooter>
    </Screen>
  );
}
