import { getElementAt } from '../getElementAt';
import { splitArabicWords } from '../quran/arabicWords';
import type { Translation, Verse } from '../quran/types';
import { getGermanText } from '../quran/verseText';
import { GERMAN_WORD } from './keyword/germanWords';
import type { Snippet, SnippetSegment, VerseResult } from './types';

const SPACE_SEPARATED_WORD = /[^ ]+/g;
/** About three lines of a result card in each script. */
const EXCERPT_WORD_COUNTS = { german: 20, transliteration: 14, arabic: 12 };
const LEADING_CONTEXT_WORD_COUNT = 4;

/** Returns the first word of the earliest excerpt that shows the most matched words. */
function findExcerptStart(wordIndexes: number[], wordCount: number, excerptLength: number): number {
  const startIndexes = wordIndexes.map(index =>
    Math.max(0, Math.min(index - LEADING_CONTEXT_WORD_COUNT, wordCount - excerptLength)),
  );
  const matchCounts = startIndexes.map(
    start => wordIndexes.filter(index => index >= start && index < start + excerptLength).length,
  );
  return startIndexes[matchCounts.indexOf(Math.max(...matchCounts))] ?? 0;
}

function buildSegments(
  text: string,
  script: Snippet['script'],
  wordIndexes: number[],
): SnippetSegment[] {
  const words = [...text.matchAll(script === 'german' ? GERMAN_WORD : SPACE_SEPARATED_WORD)].map(
    match => ({ start: match.index, end: match.index + match[0].length }),
  );
  const excerptLength = EXCERPT_WORD_COUNTS[script];
  const firstIndex = findExcerptStart(wordIndexes, words.length, excerptLength);
  const lastIndex = Math.min(firstIndex + excerptLength, words.length) - 1;
  const visibleIndexes = wordIndexes.filter(index => index >= firstIndex && index <= lastIndex);

  // The text alternates between plain and highlighted at these offsets.
  const offsets = [firstIndex > 0 ? getElementAt(words, firstIndex).start : 0];
  for (const index of visibleIndexes) {
    if (!visibleIndexes.includes(index - 1)) offsets.push(getElementAt(words, index).start);
    if (!visibleIndexes.includes(index + 1)) offsets.push(getElementAt(words, index).end);
  }
  const isTruncated = lastIndex < words.length - 1;
  const endOffset = isTruncated ? getElementAt(words, lastIndex).end : text.length;

  return offsets
    .map((offset, index) => {
      const prefix = index === 0 && firstIndex > 0 ? '… ' : '';
      const suffix = index === offsets.length - 1 && isTruncated ? ' …' : '';
      const body = text.slice(offset, offsets[index + 1] ?? endOffset);
      return { text: prefix + body + suffix, isHighlighted: index % 2 === 1 };
    })
    .filter(segment => segment.text !== '');
}

/** Omits pause signs, and joins the two parts of a compound word with a no-break space. */
function joinArabicWords(verse: Verse): string {
  return splitArabicWords(verse)
    .map(word => word.text.replace(' ', '\u00A0'))
    .join(' ');
}

export function buildSnippet(
  verse: Verse,
  { source, wordIndexes }: Pick<VerseResult, 'source' | 'wordIndexes'>,
  selectedTranslation: Translation,
): Snippet {
  if (source === 'arabic' || source === 'transliteration') {
    const text = source === 'arabic' ? joinArabicWords(verse) : verse.transliteration;
    const segments = buildSegments(text, source, wordIndexes);
    return { script: source, otherTranslation: null, segments };
  }
  return {
    script: 'german',
    otherTranslation: source === selectedTranslation ? null : source,
    segments: buildSegments(getGermanText(verse, source), 'german', wordIndexes),
  };
}
