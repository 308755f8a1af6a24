import { z } from 'zod';

import { readContentList } from '../readContentFile';
import { textSchema } from '../schemas';

export const FAMILIAR_NAMES_PATH = 'search/familiar-names.yaml';

const wordSchema = textSchema.regex(/^[^\s-]+$/, 'expected one word without a hyphen');

export function readWordGroups(relativePath: string): string[][] {
  return readContentList(relativePath, z.array(wordSchema).min(2));
}
