import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const GENERATED_DIRECTORY = path.resolve(__dirname, '../../src/content/generated');
const CORPUS_PATH = path.resolve(__dirname, '../../server/generated/corpus.json');

/** Leaves an unchanged file untouched, so that a running Metro does not reload. */
function writeFileIfChanged(filePath: string, text: string): void {
  if (existsSync(filePath) && readFileSync(filePath, 'utf8') === text) return;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, text);
}

export function writeJson(relativePath: string, value: unknown): void {
  writeFileIfChanged(path.join(GENERATED_DIRECTORY, relativePath), JSON.stringify(value));
}

/**
 * Writes one file per chunk (001.json, 002.json, …) and an index.ts with one loader per file,
 * because Metro resolves only literal `require` paths.
 */
export function writeJsonChunks(directoryName: string, chunks: unknown[]): void {
  const loaderLines = chunks.map((chunk, index) => {
    const fileName = `${String(index + 1).padStart(3, '0')}.json`;
    writeJson(`${directoryName}/${fileName}`, chunk);
    return `  () => require('./${fileName}'),\n`;
  });
  writeFileIfChanged(
    path.join(GENERATED_DIRECTORY, directoryName, 'index.ts'),
    `export const loaders = [\n${loaderLines.join('')}];\n`,
  );
}

export function writeServerCorpus(corpus: unknown): void {
  writeFileIfChanged(CORPUS_PATH, JSON.stringify(corpus));
}
