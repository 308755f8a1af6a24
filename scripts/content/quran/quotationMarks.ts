import { diffArrays } from 'diff';

const STRAIGHT_QUOTE = '"';

function splitTokens(text: string): string[] {
  return text.match(/\p{L}+|[^\p{L}]/gu) ?? [];
}

/** Replaces straight quotation marks with German ones. */
export function convertQuotationMarks(text: string): string {
  return text.replace(/(?<=^|[\s(])"(?=\S)/g, '„').replaceAll(STRAIGHT_QUOTE, '“');
}

/**
 * Copies the quotation marks of `quotedText`, another edition of the same verse, into `text`,
 * which lacks nearly all closing marks. No other character of `text` changes.
 */
export function restoreQuotationMarks(text: string, quotedText: string): string {
  const changes = diffArrays(
    splitTokens(text.replace(/[„“]/g, STRAIGHT_QUOTE)),
    splitTokens(quotedText),
  );
  const tokens = changes.flatMap(({ added, value }) =>
    added ? value.filter(token => token === STRAIGHT_QUOTE) : value,
  );
  return convertQuotationMarks(tokens.join(''));
}
