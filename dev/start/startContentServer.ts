import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { checkPort } from './checkPort';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const SERVER_MODULE = ['-m', 'versweise_server'];
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.lock';

/** Asynchronous, because tsx handles Ctrl-C only while the event loop runs. */
async function runServerCommand(
  command: string,
  stdio: StdioOptions = 'inherit',
): Promise<boolean> {
  const child = spawn(PYTHON_PATH, [...SERVER_MODULE, command], { cwd: SERVER_DIRECTORY, stdio });
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
}

/** Prepares the dev database and starts the API. When it cannot, it says why and returns null. */
export async function startContentServer(port: number): Promise<ChildProcess | null> {
  if (!(await checkPort(port, 'content server'))) return null;
  if (!existsSync(PYTHON_PATH) || !(await runServerCommand('--help', 'ignore'))) {
    console.error(
      `The server's Python packages are missing. Install them with:\n  ${INSTALL_COMMAND}`,
    );
    return null;
  }
  // Each command prints its own error. After a failed import, the server has the previous content.
  if (!(await runServerCommand('prepare-database'))) return null;
  await runServerCommand('import-corpus');
  await runServerCommand('import-topics');

  // A phone connects over the local network, and the browser preview from another port.
  return spawn(
    PYTHON_PATH,
    [...SERVER_MODULE, 'serve', '--host', '0.0.0.0', '--port', String(port)],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, CORS_ORIGINS: '["*"]' },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
}
