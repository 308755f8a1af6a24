import { assertUniqueSentences } from './content/assertions';
import { buildCorpus } from './content/buildCorpus';
import { compileDailyVerses } from './content/calendar/compileDailyVerses';
import { compileHadith } from './content/calendar/compileHadith';
import type { LocatedRecord } from './content/calendar/readCalendar';
import { compileCities } from './content/cities/compileCities';
import { compileCare } from './content/compileCare';
import { compileDuas } from './content/compileDuas';
import { compileSubjects } from './content/compileSubjects';
import { compileSurahs } from './content/compileSurahs';
import { compileTafsir } from './content/compileTafsir';
import { compileTopics } from './content/compileTopics';
import { compileWordData } from './content/compileWordData';
import { compileQuran, groupBySurah } from './content/quran/compileQuran';
import { ContentError } from './content/readContentFile';
import { writeSearchIndexes } from './content/search/writeSearchIndexes';
import { readQuranWords } from './content/sources/quranWords';
import { writeJson, writeJsonChunks, writeServerCorpus } from './content/writeOutput';

function writeCalendar(directoryName: string, months: LocatedRecord<unknown>[][]): void {
  writeJsonChunks(
    directoryName,
    months.map(days => days.map(day => day.record)),
  );
}

function buildContent(): void {
  const verseWords = readQuranWords();
  const wordData = compileWordData(verseWords);
  const { verses, juzList } = compileQuran(verseWords, wordData.rootsByVerse);
  const { surahs, introductions, prose: introductionProse } = compileSurahs();
  const compiledNotes = compileTafsir(surahs);
  const notes = compiledNotes.map(({ note }) => note);
  const duas = compileDuas(verses);
  const dailyVerses = compileDailyVerses(notes, duas);
  const hadith = compileHadith();
  const topics = compileTopics(verses, wordData.roots);

  assertUniqueSentences([
    ...introductionProse,
    ...compiledNotes.map(({ note, location }) => ({ location, value: note.textGerman })),
    ...dailyVerses.flat().map(({ record, location }) => ({ location, value: record.explanation })),
    ...hadith.flat().map(({ record, location }) => ({ location, value: record.textGerman })),
  ]);

  writeJson('surahList.json', surahs);
  writeJson('juzList.json', juzList);
  writeJson('introductions.json', introductions);
  writeJsonChunks('surahs', groupBySurah(verses));
  writeJsonChunks('tafsir', groupBySurah(notes));
  writeJson('duas.json', duas);
  writeCalendar('dailyVerses', dailyVerses);
  writeCalendar('hadith', hadith);
  writeJson('topics.json', topics);
  writeJsonChunks('words', wordData.lemmaIndexesBySurah);
  writeJson('roots.json', wordData.roots);
  writeJson('lemmas.json', wordData.lemmas);
  writeJson('occurrences.json', wordData.locationsByLemma);
  writeJson('cities.json', compileCities());
  writeJson('care.json', compileCare(verses));
  writeSearchIndexes(verses);
  writeServerCorpus(
    buildCorpus(
      verses,
      compiledNotes,
      dailyVerses.flat().map(day => day.record),
      compileSubjects(surahs),
    ),
  );

  console.log(`Compiled ${verses.length} verses, ${notes.length} notes and ${duas.length} duas.`);
}

try {
  buildContent();
} catch (error) {
  if (!(error instanceof ContentError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
