/** Lists the offset of every occurrence of `pattern`, which must not be empty. */
export function listOffsets(text: string, pattern: string): number[] {
  const offsets: number[] = [];
  let offset = text.indexOf(pattern);
  while (offset >= 0) {
    offsets.push(offset);
    offset = text.indexOf(pattern, offset + 1);
  }
  return offsets;
}
