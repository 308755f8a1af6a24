import { type Dated, selectCalendarRecord } from '@/domain/today/selectCalendarRecord';
import type { DailyVerse, Hadith } from '@/domain/today/types';

import { loaders as dailyVerseLoaders } from './generated/dailyVerses';
import { loaders as hadithLoaders } from './generated/hadith';
import { loadChunk } from './loadChunk';

export function getDailyVerse(isoDate: string): Dated<DailyVerse> {
  return selectCalendarRecord(isoDate, month => loadChunk(dailyVerseLoaders, month));
}

export function getDailyHadith(isoDate: string): Dated<Hadith> {
  return selectCalendarRecord(isoDate, month => loadChunk(hadithLoaders, month));
}
