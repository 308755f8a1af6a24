/**
 * Reduces text to lowercase letters, digits and single spaces, so that spellings of one word
 * compare equal: "Gläubige", "Glaeubige" and "Glaubige", or "daß" and "dass".
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’`´ʿʾ]/gu, '')
    .replaceAll('ß', 'ss')
    .replaceAll('ı', 'i')
    .replaceAll('ٱ', 'ا')
    .replace(/([aou])e+/g, '$1')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
