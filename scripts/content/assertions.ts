import { ContentError } from './readContentFile';

export interface LocatedValue {
  /** The file and record, as an error message names them. */
  location: string;
  value: string;
}

/** Shorter fragments are mostly abbreviations and quoted phrases. */
const MIN_SENTENCE_WORD_COUNT = 4;

export function formatRecordLocation(relativePath: string, recordIndex: number): string {
  return `content/${relativePath}: record ${recordIndex + 1}`;
}

export function assertUniqueValues(fieldName: string, values: LocatedValue[]): void {
  const firstLocations = new Map<string, string>();
  const messages: string[] = [];
  for (const { location, value } of values) {
    const firstLocation = firstLocations.get(value) ?? location;
    firstLocations.set(value, firstLocation);
    if (firstLocation !== location) {
      messages.push(`${location}: ${fieldName} "${value}" is already used in ${firstLocation}`);
    }
  }
  if (messages.length > 0) throw new ContentError(messages.join('\n'));
}

export function assertUniqueSentences(texts: LocatedValue[]): void {
  const sentences = texts.flatMap(({ location, value: text }) =>
    text
      .split(/(?<=[.!?]“?)\s+/)
      .filter(sentence => sentence.split(' ').length >= MIN_SENTENCE_WORD_COUNT)
      .map(sentence => ({ location, value: sentence })),
  );
  assertUniqueValues('sentence', sentences);
}
