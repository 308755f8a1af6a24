import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SWIFT_FILE = 'ios/StoreBillingModule.swift';
const KOTLIN_FILE = 'android/src/main/java/expo/modules/storebilling/StoreBillingModule.kt';

let projectRoot;
let moduleDirectory;

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'check-native-module-'));
  moduleDirectory = path.join(projectRoot, 'modules/store-billing');
  cpSync(path.join(__dirname, '../modules/store-billing'), moduleDirectory, { recursive: true });
  writeFileSync(path.join(projectRoot, 'package.json'), '{}');
});

afterEach(() => rmSync(projectRoot, { recursive: true }));

function replaceText(relativePath, searchText, replacement) {
  const filePath = path.join(moduleDirectory, relativePath);
  writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(searchText, replacement));
}

function runCheck() {
  const scriptPath = path.join(__dirname, 'check-native-module.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, projectRoot], {
    encoding: 'utf8',
  });
}

it('accepts the billing module', () => {
  expect(runCheck()).toMatchObject({ status: 0, stderr: '' });
});

it.each([
  ['a missing parenthesis in Swift', SWIFT_FILE, 'Name("StoreBilling"'],
  ['a missing parenthesis in Kotlin', KOTLIN_FILE, 'Name("StoreBilling"'],
  ['an unexpected bracket in Swift', SWIFT_FILE, 'Name("StoreBilling")]'],
  ['an unexpected bracket in Kotlin', KOTLIN_FILE, 'Name("StoreBilling")]'],
])('rejects %s', (_description, relativePath, replacement) => {
  replaceText(relativePath, 'Name("StoreBilling")', replacement);

  expect(runCheck()).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(`${relativePath}:\\d+: syntax error`),
  });
});

it.each([
  ['apple', SWIFT_FILE, 'class StoreBillingModule', 'class RenamedModule'],
  ['android', KOTLIN_FILE, 'package expo.modules.storebilling', 'package expo.modules.renamed'],
])(
  'rejects a linked %s class that is not declared',
  (platform, relativePath, text, replacement) => {
    replaceText(relativePath, text, replacement);

    expect(runCheck()).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`${platform}: no source file declares the linked class`),
    });
  },
);

it.each([
  ['ios/StoreBilling.podspec', 'apple: autolinking finds no module class\n'],
  ['android/build.gradle', 'android: autolinking finds no module class\n'],
])('rejects a module without %s', (relativePath, expectedError) => {
  rmSync(path.join(moduleDirectory, relativePath));

  expect(runCheck()).toMatchObject({ status: 1, stderr: expectedError });
});
