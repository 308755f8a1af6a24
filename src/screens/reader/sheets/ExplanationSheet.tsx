import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DisclaimerLink } from '@/components/DisclaimerLink';
import { Divider } from '@/components/Divider';
import { Pager } from '@/components/Pager';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { getSurah } from '@/content/quran';
import { getNextTafsirNote, getPreviousTafsirNote, getTafsirNote } from '@/content/tafsir';
import type { TafsirNote, VerseReference } from '@/domain/quran/types';
import { formatAyahRange } from '@/domain/quran/verseReference';

import { Commentary } from './Commentary';

interface ExplanationSheetProps {
  verse: VerseReference;
  onClose: () => void;
}

function formatPassage({ surah, ayahFrom, ayahTo }: TafsirNote): string {
  return `${surah}:${formatAyahRange(ayahFrom, ayahTo)}`;
}

export function ExplanationSheet({ verse, onClose }: ExplanationSheetProps): ReactElement {
  const { t } = useTranslation();
  const [note, setNote] = useState(() => getTafsirNote(verse));
  const previousNote = getPreviousTafsirNote(note);
  const nextNote = getNextTafsirNote(note);
  const title = t('reader.passageTitle', {
    surahName: getSurah(note.surah).nameTransliterated,
    range: formatAyahRange(note.ayahFrom, note.ayahTo),
    count: note.ayahTo - note.ayahFrom + 1,
  });

  return (
    <Sheet
      title={t('reader.explanation')}
      showsTitle={false}
      contentKey={note.id}
      onClose={onClose}
    >
      <Commentary
        label={t('reader.explanation')}
        title={title}
        textGerman={note.textGerman}
        sourceName={note.sourceName}
      />
      <Divider />
      <Pager
        left={{
          label: t('reader.previousPassage'),
          disabled: !previousNote,
          onPress: () => setNote(previousNote ?? note),
        }}
        right={{
          label: t('reader.nextPassage'),
          disabled: !nextNote,
          onPress: () => setNote(nextNote ?? note),
        }}
      >
        <View style={styles.passages}>
          <Text variant="bodyStrong" color="textSecondary">
            {previousNote && formatPassage(previousNote)}
          </Text>
          <Text variant="bodyStrong" color="textSecondary">
            {nextNote && formatPassage(nextNote)}
          </Text>
        </View>
      </Pager>
      <DisclaimerLink />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  passages: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
