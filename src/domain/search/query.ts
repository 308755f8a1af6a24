import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from './types';

/** Collapses whitespace and drops the direction marks and soft hyphens of pasted text. */
export function cleanQuery(query: string): string {
  return query
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function getQueryLengthError(query: string): 'tooShort' | 'tooLong' | null {
  if (query.length < MIN_QUERY_LENGTH) return 'tooShort';
  return query.length > MAX_QUERY_LENGTH ? 'tooLong' : null;
}
