/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { test as baseTest } from '@playwright/test';

import { REPOSITORY_ROOT } from '../support/previewConfig';

const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const serverEnvironment = { ...process.env, PYTHONPATH: SERVER_DIRECTORY, CORS_ORIGINS: '["*"]' };

async function readServerUrls(serverProcess) {
  for await (const line of createInterface(serverProcess.stdout)) return JSON.parse(line);
  throw new Error('run_temporary_server.py exited before it printed the URLs');
}

export const test = baseTest.extend({
  /** The URL of a loopback port that refuses connections. */
  async stoppedServerUrl({}, provideFixture) {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address();
    await once(server.close(), 'close');
    await provideFixture(`http://127.0.0.1:${port}`);
  },

  /** The real server on its own database, with the editors' command line. */
  async contentServer({}, provideFixture) {
    const serverProcess = spawn(PYTHON_PATH, [path.join(__dirname, 'run_temporary_server.py')], {
      env: serverEnvironment,
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    const { apiUrl, databaseUrl } = await readServerUrls(serverProcess);

    async function runCommand(...commandArguments) {
      await promisify(execFile)(PYTHON_PATH, ['-m', 'versweise_server', ...commandArguments], {
        env: { ...serverEnvironment, DATABASE_URL: databaseUrl },
      });
    }
    await provideFixture({ apiUrl, runCommand });

    serverProcess.stdin.end();
    await once(serverProcess, 'exit');
  },
});
