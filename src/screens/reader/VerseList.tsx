import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { listVerses } from '@/content/quran';
import type { Surah, Verse } from '@/domain/quran/types';

import type { ReaderSheet, SelectedWord } from './sheets/readerSheet';
import { SurahBanner } from './SurahBanner';
import { SurahFooter } from './SurahFooter';
import { useReadingPosition } from './useReadingPosition';
import { VerseRow } from './VerseRow';

/** A verse counts as being read when it is wholly visible or fills a fifth of the list. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 20 };
/** The share of the screen's height that stays visible above the word sheet. */
const UNCOVERED_HEIGHT_RATIO = 0.38;

interface VerseListProps {
  surah: Surah;
  targetAyah: number;
  selectedWord: SelectedWord | null;
  onOpenSheet: (sheet: ReaderSheet) => void;
}

export function VerseList({
  surah,
  targetAyah,
  selectedWord,
  onOpenSheet,
}: VerseListProps): ReactElement {
  const listRef = useRef<FlashListRef<Verse>>(null);
  const savePosition = useReadingPosition({ surah: surah.number, ayah: targetAyah });
  const uncoveredHeight = useSafeAreaFrame().height * UNCOVERED_HEIGHT_RATIO;
  // How far the list has to scroll to show the tapped word above the word sheet.
  const coveredDistance = Math.max(0, (selectedWord?.tapPageY ?? 0) - uncoveredHeight);
  const startsAtBanner = targetAyah === 1;

  function saveVisibleVerse({ viewableItems }: { viewableItems: ViewToken<Verse>[] }): void {
    // One of a surah's last verses cannot scroll to the top, and is still the one being read.
    const token = viewableItems.find(({ item }) => item.ayah === targetAyah) ?? viewableItems[0];
    if (token) savePosition(token.item);
  }

  useEffect(() => {
    const list = listRef.current;
    if (!list || coveredDistance === 0) return;
    list.scrollToOffset({
      offset: list.getAbsoluteLastScrollOffset() + coveredDistance,
      animated: true,
    });
  }, [coveredDistance]);

  return (
    <FlashList
      ref={listRef}
      data={listVerses(surah.number)}
      keyExtractor={verse => String(verse.ayah)}
      initialScrollIndex={startsAtBanner ? undefined : targetAyah - 1}
      // FlashList estimates heights per type. With one type, measuring the target row changes the
      // estimate of every row above it, and the list first renders unrelated verses.
      getItemType={verse => (verse.ayah < targetAyah ? 'beforeTarget' : 'fromTarget')}
      contentContainerStyle={{ paddingBottom: coveredDistance }}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={saveVisibleVerse}
      renderItem={({ item: verse }) => (
        <VerseRow
          verse={verse}
          isTarget={!startsAtBanner && verse.ayah === targetAyah}
          selectedPosition={selectedWord?.verse === verse ? selectedWord.position : null}
          onOpenSheet={onOpenSheet}
        />
      )}
      ListHeaderComponent={
        <SurahBanner
          surah={surah}
          onOpenIntroduction={() => onOpenSheet({ type: 'introduction' })}
        />
      }
      ListFooterComponent={<SurahFooter surah={surah} />}
    />
  );
}
