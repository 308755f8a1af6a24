import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_BYTES = 25 * BYTES_PER_MB;
const ICON_DIRECTORY = '/node_modules/lucide-react-native/dist/esm/icons/';
/** The module of an icon's former name only re-exports that icon. */
const ALIAS_EXPORT = 'export { default } from';
const exportDirectory = path.resolve(process.argv[2] ?? path.join(__dirname, '../build/phone'));

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({
  sources: z.array(z.string()),
  sourcesContent: z.array(z.string()),
});

interface Bundle {
  /** Null for an export with --no-bytecode. */
  bytecodeBytes: number | null;
  modulePaths: string[];
  fontNames: string[];
  iconCount: number;
  /** The concatenated source text of the bundled modules of src/. */
  appSource: string;
}

function readJson<Value>(relativePath: string, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readFileSync(path.join(exportDirectory, relativePath), 'utf8')));
}

function readBundle(relativePath: string): Bundle {
  const { sources, sourcesContent } = readJson(`${relativePath}.map`, sourceMapSchema);
  const { size } = statSync(path.join(exportDirectory, relativePath));
  const fontPaths = sources.filter(source => /\.(ttf|otf)$/.test(source));

  function listSourceTexts(directory: string): string[] {
    return sourcesContent.filter((_, index) => sources[index]?.startsWith(directory));
  }

  return {
    bytecodeBytes: relativePath.endsWith('.hbc') ? size : null,
    modulePaths: sources,
    fontNames: fontPaths.map(fontPath => path.parse(fontPath).name),
    iconCount: listSourceTexts(ICON_DIRECTORY).filter(text => !text.includes(ALIAS_EXPORT)).length,
    appSource: listSourceTexts('/src/').join('\n'),
  };
}

function listErrors(bundle: Bundle): string[] {
  const { bytecodeBytes, modulePaths, fontNames, iconCount, appSource } = bundle;
  const devModules = modulePaths.filter(modulePath => modulePath.startsWith('/dev/'));
  // A style names its font family in a string literal.
  const unusedFonts = fontNames.filter(name => !appSource.includes(`'${name}'`));
  const importedIconCount = new Set(appSource.match(/lucide-react-native\/icons\/[\w-]+/g)).size;

  const errors: string[] = [];
  if (bytecodeBytes !== null && bytecodeBytes > MAX_BYTECODE_BYTES) {
    errors.push(`the bytecode has ${bytecodeBytes} bytes, the limit is ${MAX_BYTECODE_BYTES}`);
  }
  if (devModules.length > 0) errors.push(`dev modules: ${devModules.join(', ')}`);
  if (unusedFonts.length > 0) errors.push(`unused fonts: ${unusedFonts.join(', ')}`);
  if (iconCount > importedIconCount) {
    errors.push(`${iconCount} icons are bundled, but src/ imports ${importedIconCount}`);
  }
  return errors;
}

function formatSummary({ bytecodeBytes, fontNames, iconCount }: Bundle): string {
  const size =
    bytecodeBytes === null
      ? 'no bytecode, so the size is not checked'
      : `${(bytecodeBytes / BYTES_PER_MB).toFixed(1)} MB of bytecode`;
  return `${size}; ${fontNames.length} fonts; ${iconCount} icons`;
}

const { fileMetadata } = readJson('metadata.json', metadataSchema);
for (const [platform, metadata] of Object.entries(fileMetadata)) {
  const bundle = readBundle(metadata.bundle);
  console.log(`${platform}: ${formatSummary(bundle)}`);
  for (const error of listErrors(bundle)) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}
