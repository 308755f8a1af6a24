import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArabicText } from '@/components/ArabicText';
import { EightPointStar } from '@/components/art/EightPointStar';
import { PatternPanel } from '@/components/art/PatternPanel';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { TopicCard } from '@/domain/topics/topic';

import { styles } from '../TopicPlayerScreen.styles';
import { CardReferences } from './CardReferences';
import { RootBreakdown } from './RootBreakdown';

export function CardContent({ card }: { card: TopicCard }): ReactElement {
  const { t } = useTranslation();
  // A quiz without a title has its question as the heading.
  const isBodyHeading = card.type === 'quiz' && card.title === undefined;
  const heading = isBodyHeading ? card.body : card.title;
  return (
    <>
      {card.type === 'text' && (
        <PatternPanel gradient="navy" style={styles.ornament}>
          <EightPointStar size={84} fill="night" stroke="accent" strokeWidth={1.5}>
            <Icon icon={Lightbulb} size={32} color="accent" />
          </EightPointStar>
        </PatternPanel>
      )}
      <View style={styles.heading}>
        <Text variant="label" color="brandText">
          {t(`topic.cardTypes.${card.type}`)}
        </Text>
        {heading !== undefined && (
          <Text role="heading" variant="title2">
            {heading}
          </Text>
        )}
      </View>
      {!isBodyHeading && (
        <Text variant={card.type === 'text' ? 'translation' : 'body'} color="textSecondary">
          {card.body}
        </Text>
      )}
      {card.arabic !== undefined && (
        <Card variant="verse">
          <ArabicText size={32} color="brandText" align="center">
            {card.arabic}
          </ArabicText>
        </Card>
      )}
      {card.type === 'root' && <RootBreakdown card={card} />}
      <CardReferences card={card} />
    </>
  );
}
