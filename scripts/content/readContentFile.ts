import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';
import { z } from 'zod';

const CONTENT_DIRECTORY = path.resolve(__dirname, '../../content');

/** A defect in `content/` that an editor can fix. The build prints it without a stack trace. */
export class ContentError extends Error {}

/** Lists the YAML files of a directory in name order, as paths relative to `content/`. */
export function listContentFiles(relativeDirectory: string): string[] {
  return readdirSync(path.join(CONTENT_DIRECTORY, relativeDirectory))
    .filter(fileName => fileName.endsWith('.yaml'))
    .sort()
    .map(fileName => `${relativeDirectory}/${fileName}`);
}

function formatIssue({ path: issuePath, message, input }: z.core.$ZodIssue): string {
  const [firstSegment, ...otherSegments] = issuePath;
  const isListRecord = typeof firstSegment === 'number';
  const recordNumber = isListRecord ? firstSegment + 1 : 1;
  const fieldPath = (isListRecord ? otherSegments : issuePath).join('.');
  const field = fieldPath ? `, field ${fieldPath}` : '';
  const value =
    input === undefined || typeof input === 'object' ? '' : ` (value ${JSON.stringify(input)})`;
  return `record ${recordNumber}${field}: ${message}${value}`;
}

function parseYaml(relativePath: string, yamlText: string): unknown {
  try {
    return parse(yamlText);
  } catch (error) {
    throw new ContentError(`content/${relativePath}: ${String(error)}`);
  }
}

function parseContent<Value>(
  relativePath: string,
  yamlText: string,
  schema: z.ZodType<Value>,
): Value {
  const result = schema.safeParse(parseYaml(relativePath, yamlText), { reportInput: true });
  if (result.success) return result.data;
  throw new ContentError(
    result.error.issues.map(issue => `content/${relativePath}: ${formatIssue(issue)}`).join('\n'),
  );
}

export function readContentFile<Value>(relativePath: string, schema: z.ZodType<Value>): Value {
  const filePath = path.join(CONTENT_DIRECTORY, relativePath);
  if (!existsSync(filePath)) throw new ContentError(`content/${relativePath}: file does not exist`);
  // TextDecoder removes the byte order mark that Windows editors add.
  return parseContent(relativePath, new TextDecoder().decode(readFileSync(filePath)), schema);
}

export function readContentList<Value>(
  relativePath: string,
  recordSchema: z.ZodType<Value>,
): Value[] {
  return readContentFile(relativePath, z.array(recordSchema));
}
