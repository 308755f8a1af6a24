import type { z } from 'zod';

import { formatRecordLocation } from '../assertions';
import { listContentFiles, readContentList } from '../readContentFile';
import {
  type OverrideRecord,
  overrideRecordSchema,
  type RootRecord,
  rootRecordSchema,
} from './lexiconSchemas';

/** `location` names the file and the record for error messages. */
export type Located<Value> = Value & { location: string };

export interface LexiconSource {
  rootRecords: Located<RootRecord>[];
  overrideRecords: Located<OverrideRecord>[];
}

function readLocatedRecords<Value>(
  relativePath: string,
  recordSchema: z.ZodType<Value>,
): Located<Value>[] {
  return readContentList(relativePath, recordSchema).map((record, recordIndex) => ({
    ...record,
    location: formatRecordLocation(relativePath, recordIndex),
  }));
}

export function readLexiconSource(): LexiconSource {
  return {
    rootRecords: listContentFiles('lexicon').flatMap(relativePath =>
      readLocatedRecords(relativePath, rootRecordSchema),
    ),
    overrideRecords: readLocatedRecords('lexicon-overrides.yaml', overrideRecordSchema),
  };
}
