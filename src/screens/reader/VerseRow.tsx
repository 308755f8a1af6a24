import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ExplanationCard } from '@/components/quran/ExplanationCard';
import { TappableVerse } from '@/components/quran/TappableVerse';
import { Text } from '@/components/Text';
import { getTafsirNote } from '@/content/tafsir';
import type { Verse } from '@/domain/quran/types';
import { formatAyahRange } from '@/domain/quran/verseReference';
import { getGermanText } from '@/domain/quran/verseText';
import { useAppStore } from '@/store/StoresContext';

import { useStyles } from './ReaderScreen.styles';
import type { ReaderSheet } from './sheets/readerSheet';
import { VerseToolbar } from './VerseToolbar';
import { WordByWordVerse } from './WordByWordVerse';

interface VerseRowProps {
  verse: Verse;
  /** Marks the verse that the Reader was opened at. */
  isTarget: boolean;
  selectedPosition: number | null;
  onOpenSheet: (sheet: ReaderSheet) => void;
}

export const VerseRow = memo(function VerseRow({
  verse,
  isTarget,
  selectedPosition,
  onOpenSheet,
}: VerseRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const settings = useAppStore('settings', state => state);
  const note = getTafsirNote(verse);
  const ArabicVerse = settings.showsWordByWord ? WordByWordVerse : TappableVerse;
  const openActions = (): void => onOpenSheet({ type: 'actions', verse });

  return (
    <View style={styles.verseRow}>
      {/* Screen readers and keyboards use the toolbar's button instead of the long press. */}
      <Pressable accessible={false} tabIndex={-1} onLongPress={openActions} style={styles.verse}>
        {isTarget && <View style={styles.targetMarker} />}
        <VerseToolbar
          verse={verse}
          hasExplanationButton={
            !settings.showsInlineNotes && (isTarget || verse.ayah === note.ayahFrom)
          }
          onOpenSheet={onOpenSheet}
        />
        {settings.showsArabic && (
          <ArabicVerse
            verse={verse}
            size={settings.fontSize}
            selectedPosition={selectedPosition}
            onWordPress={(position, event) =>
              onOpenSheet({ type: 'word', verse, position, tapPageY: event.nativeEvent.pageY })
            }
            onLongPress={openActions}
          />
        )}
        {settings.showsTransliteration && <Text color="brandText">{verse.transliteration}</Text>}
        {settings.showsGerman && (
          <Text variant="translation">{getGermanText(verse, settings.translation)}</Text>
        )}
      </Pressable>
      {settings.showsInlineNotes && verse.ayah === note.ayahTo && (
        <View style={styles.inlineNote}>
          <ExplanationCard
            title={t('reader.explanationOf', {
              range: formatAyahRange(note.ayahFrom, note.ayahTo),
            })}
            text={note.textGerman}
            sourceName={note.sourceName}
          />
        </View>
      )}
    </View>
  );
});
