import { getElementAt } from '@/domain/getElementAt';

/** Evaluates a generated file on first use. `chunkNumber` is a surah or a month, counted from 1. */
export function loadChunk<Chunk>(loaders: (() => Chunk)[], chunkNumber: number): Chunk {
  return getElementAt(loaders, chunkNumber - 1)();
}
