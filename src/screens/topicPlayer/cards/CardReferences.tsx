import type { ReactNode } from 'react';
import { View } from 'react-native';

import { VerseChip } from '@/components/quran/VerseChip';
import { VerseQuote } from '@/components/quran/VerseQuote';
import type { TopicCard } from '@/domain/topics/topic';

import { styles } from '../TopicPlayerScreen.styles';
import { LinkedVerse } from './LinkedVerse';

/** Shows a card's verses in the form that its type calls for. */
export function CardReferences({ card }: { card: TopicCard }): ReactNode {
  if (card.refs.length === 0) return null;
  if (card.type === 'word' || card.type === 'quiz') {
    // A translation would give away a quiz's answer.
    return card.refs.map((reference, index) => (
      <VerseQuote key={index} reference={reference} showsTranslation={card.type === 'word'} />
    ));
  }
  if (card.type === 'verseLink') {
    return card.refs.map((reference, index) => <LinkedVerse key={index} {...reference} />);
  }
  return (
    <View style={styles.chips}>
      {card.refs.map((reference, index) => (
        <VerseChip key={index} {...reference} />
      ))}
    </View>
  );
}
