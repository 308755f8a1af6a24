import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { styles } from './TopicPlayerScreen.styles';

const MAX_HEIGHT_RATIO = 0.32;

interface QuizFeedbackProps {
  isCorrect: boolean;
  explanation: string | undefined;
}

export function QuizFeedback({ isCorrect, explanation }: QuizFeedbackProps): ReactElement {
  const { t } = useTranslation();
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_RATIO;
  const verdict = t(isCorrect ? 'topic.correct' : 'topic.incorrect');

  useAnnouncement(`${verdict} ${explanation ?? ''}`);

  return (
    <ScrollView tabIndex={0} style={{ maxHeight }} contentContainerStyle={styles.feedback}>
      <Text variant="title3" color={isCorrect ? 'brandText' : 'accentText'}>
        {verdict}
      </Text>
      {explanation !== undefined && <Text color="textSecondary">{explanation}</Text>}
    </ScrollView>
  );
}
