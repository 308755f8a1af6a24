import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ICON_DIRECTORY = '/node_modules/lucide-react-native/dist/esm/icons';
const APP_SOURCE =
  "import Sun from 'lucide-react-native/icons/sun'; const font = 'Nunito_700Bold';";
const MODULE_PATHS = ['/src/App.tsx', `${ICON_DIRECTORY}/sun.mjs`, '/fonts/Nunito_700Bold.ttf'];

let exportDirectory;

beforeEach(() => {
  exportDirectory = mkdtempSync(path.join(tmpdir(), 'check-bundles-'));
});

afterEach(() => rmSync(exportDirectory, { recursive: true }));

function writeBundle(fileName, { byteCount = 1, extraModules = [] }) {
  const sources = [...MODULE_PATHS, ...extraModules];
  const sourcesContent = sources.map(source => (source === '/src/App.tsx' ? APP_SOURCE : ''));
  const sourceMap = { sources, sourcesContent };
  writeFileSync(path.join(exportDirectory, fileName), Buffer.alloc(byteCount));
  writeFileSync(path.join(exportDirectory, `${fileName}.map`), JSON.stringify(sourceMap));
  return { bundle: fileName };
}

function runCheck(androidBundle) {
  const fileMetadata = {
    ios: writeBundle('ios.hbc', {}),
    android: writeBundle('android.hbc', androidBundle),
  };
  writeFileSync(path.join(exportDirectory, 'metadata.json'), JSON.stringify({ fileMetadata }));
  const scriptPath = path.join(__dirname, 'check-bundles.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, exportDirectory], {
    encoding: 'utf8',
  });
}

it('accepts 25 MB of bytecode with a used font and a used icon', () => {
  expect(runCheck({ byteCount: 25_000_000 })).toMatchObject({ status: 0, stderr: '' });
});

it.each([
  [{ byteCount: 25_000_001 }, 'the bytecode has 25000001 bytes, the limit is 25000000'],
  [{ extraModules: ['/dev/ports.ts'] }, 'dev modules: /dev/ports.ts'],
  [{ extraModules: ['/fonts/Nunito_300Light.ttf'] }, 'unused fonts: Nunito_300Light'],
  [{ extraModules: [`${ICON_DIRECTORY}/sunset.mjs`] }, '2 icons are bundled, but src/ imports 1'],
])('rejects a bundle with %j', (androidBundle, expectedError) => {
  expect(runCheck(androidBundle)).toMatchObject({
    status: 1,
    stderr: `android: ${expectedError}\n`,
  });
});
