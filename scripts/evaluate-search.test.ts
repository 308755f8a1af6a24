import { spawnSync } from 'node:child_process';
import path from 'node:path';

function runEvaluation(fileName) {
  const scriptPath = path.join(__dirname, 'evaluate-search.ts');
  return spawnSync(process.execPath, ['--require', 'tsx/cjs', scriptPath, fileName], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: path.join(__dirname, '../evaluation') },
  });
}

it.each([
  ['reference.json', 'accuracy', 1],
  ['transliteration.json', 'hitAt5', 0.97],
  ['arabic.json', 'hitAt5', 0.97],
])('scores %s with %s of at least %d', (fileName, metric, target) => {
  const lastLine = runEvaluation(fileName).stdout.trim().split('\n').at(-1);

  expect(JSON.parse(lastLine)[metric]).toBeGreaterThanOrEqual(target);
});

it.each([
  ['missing.json', 'does not exist'],
  ['semantic.json', 'has no cases with expected'],
])('rejects %s', (fileName, message) => {
  expect(runEvaluation(fileName)).toMatchObject({
    status: 2,
    stderr: expect.stringContaining(message),
  });
});
