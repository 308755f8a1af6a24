import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DisclaimerLink } from '@/components/DisclaimerLink';
import { Footer } from '@/components/Footer';
import type { TopicCard } from '@/domain/topics/topic';

import { QuizFeedback } from './QuizFeedback';
import { styles } from './TopicPlayerScreen.styles';

interface PlayerFooterProps {
  card: TopicCard;
  answerIndex: number | undefined;
  children: ReactNode;
}

/** The pinned buttons. After a quiz answer, they sit in a panel with the feedback. */
export function PlayerFooter({ card, answerIndex, children }: PlayerFooterProps): ReactElement {
  const hasFeedback = card.type === 'quiz' && answerIndex !== undefined;
  const isCorrect = hasFeedback && answerIndex === card.correctIndex;
  const feedbackBackground = isCorrect ? 'brandSurface' : 'accentSurface';
  return (
    <View style={styles.footer}>
      <Footer background={hasFeedback ? feedbackBackground : 'transparent'}>
        {hasFeedback && <QuizFeedback isCorrect={isCorrect} explanation={card.explanation} />}
        {children}
        <DisclaimerLink />
      </Footer>
    </View>
  );
}
