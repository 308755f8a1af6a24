import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findRoot, listVerseLemmas } from '@/content/lexicon';
import { getElementAt } from '@/domain/getElementAt';
import { formatMeanings } from '@/domain/lexicon/formatMeanings';
import { splitArabicWords } from '@/domain/quran/arabicWords';
import type { Verse } from '@/domain/quran/types';
import { restoreInitialVowel } from '@/domain/quran/verseText';

import { ArabicText } from '../ArabicText';
import { DisclaimerLink } from '../DisclaimerLink';
import { Pager } from '../Pager';
import { Sheet } from '../sheet/Sheet';
import { Text } from '../Text';
import { RootSummary } from './RootSummary';

interface WordSheetProps {
  verse: Verse;
  position: number;
  onPositionChange: (position: number) => void;
  onClose: () => void;
}

export function WordSheet({
  verse,
  position,
  onPositionChange,
  onClose,
}: WordSheetProps): ReactElement {
  const { t } = useTranslation();
  const words = splitArabicWords(verse);
  const transliteration = getElementAt(
    verse.transliteration.toLowerCase().split(' '),
    position - 1,
  );
  const lemma = getElementAt(listVerseLemmas(verse), position - 1);
  const root = lemma.root === null ? undefined : findRoot(lemma.root);

  return (
    <Sheet title={t('word.title')} showsTitle={false} dimsScreen={false} onClose={onClose}>
      {/* Arabic runs from right to left, so the next word lies to the left. */}
      <Pager
        left={{
          label: t('word.next'),
          disabled: position === words.length,
          onPress: () => onPositionChange(position + 1),
        }}
        right={{
          label: t('word.previous'),
          disabled: position === 1,
          onPress: () => onPositionChange(position - 1),
        }}
      >
        <ArabicText size={38} align="center">
          {getElementAt(words, position - 1).text}
        </ArabicText>
        <Text color="brandText" align="center">
          {restoreInitialVowel(transliteration)}
        </Text>
      </Pager>
      <View aria-live="polite">
        <Text role="heading" variant="title2" align="center">
          {formatMeanings(lemma)}
        </Text>
        <Text variant="caption" color="textTertiary" align="center">
          {t('word.baseForm', {
            baseForm: lemma.transliteration,
            partOfSpeech: t(`word.partsOfSpeech.${lemma.partOfSpeech}`),
          })}
        </Text>
      </View>
      {root && <RootSummary root={root} />}
      <DisclaimerLink />
    </Sheet>
  );
}
