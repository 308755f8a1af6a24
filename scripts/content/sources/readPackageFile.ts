import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { z } from 'zod';

// The data packages block their data paths through `exports`, so `require` cannot resolve them.
const NODE_MODULES_DIRECTORY = path.resolve(__dirname, '../../../node_modules');

export function readPackageFile(packagePath: string): string {
  return readFileSync(path.join(NODE_MODULES_DIRECTORY, packagePath), 'utf8');
}

export function readPackageJson<Value>(packagePath: string, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readPackageFile(packagePath)));
}
