const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  // Both Unicode ranges start at a multiple of 16.
  return text.replace(ARABIC_DIGITS, digit => String(digit.charCodeAt(0) % 16));
}

/** Parses an integer as people type it: with a sign, spaces, "1.000" or Arabic digits. */
export function parseInteger(text: string): number | null {
  const normalized = normalizeDigits(text).trim().replace(/^[−–]/, '-');
  if (!/^[+-]? ?(\d+|[1-9]\d{0,2}(\.\d{3})+)$/.test(normalized)) return null;
  return Number(normalized.replace(/[. ]/g, ''));
}
