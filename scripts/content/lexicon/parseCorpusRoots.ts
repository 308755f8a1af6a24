// The corpus writes roots in Buckwalter transliteration, with A for hamza.
const BUCKWALTER_LETTERS = 'AbtvjHxd*rzs$SDTZEgfqklmnhwy';
const ARABIC_LETTERS = 'ءبتثجحخدذرزسشصضطظعغفقكلمنهوي';

const SEGMENT_WITH_ROOT = /^\((\d+:\d+:\d+):\d+\)\t.*\|ROOT:([^|\s]+)/gm;

function convertToArabic(buckwalterRoot: string): string {
  return [...buckwalterRoot]
    .map(letter => ARABIC_LETTERS[BUCKWALTER_LETTERS.indexOf(letter)] ?? letter)
    .join('');
}

/**
 * Maps `surah:ayah:word` to the root in the Quranic Arabic Corpus's morphology file. Words
 * without a root are omitted, and a compound word has the root of its first segment.
 */
export function parseCorpusRoots(morphologyText: string): Map<string, string> {
  const rootsByPosition = new Map<string, string>();
  for (const [, position, root] of morphologyText.matchAll(SEGMENT_WITH_ROOT)) {
    if (position && root && !rootsByPosition.has(position)) {
      rootsByPosition.set(position, convertToArabic(root));
    }
  }
  return rootsByPosition;
}
