import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { API_PORT, STAND_IN_PORT } from '../ports';
import { createStandInServer } from '../standInServer/createStandInServer';
import { checkPort } from './checkPort';
import { startContentServer } from './startContentServer';

function printInstructions(hasContentServer: boolean): void {
  const apiStatus = hasContentServer
    ? `http://localhost:${API_PORT}`
    : 'not started (see above); the app works offline';
  console.log(`
Versweise
  Phone            scan the QR code below with Expo Go, on the same network
  Browser preview  press w, or open Expo's address below (http://localhost:8081 by default)
  Content server   ${apiStatus}
  Ctrl-C stops everything.
`);
}

async function startServers(): Promise<void> {
  const contentServer = await startContentServer(API_PORT);
  if (await checkPort(STAND_IN_PORT, "dev panel's stand-in server")) {
    createStandInServer().listen(STAND_IN_PORT);
  }
  printInstructions(contentServer !== null);

  const expo = spawn('expo', ['start', 'dev', ...process.argv.slice(2)], { stdio: 'inherit' });
  process.on('SIGINT', () => expo.kill('SIGINT'));
  process.on('SIGTERM', () => expo.kill('SIGTERM'));
  // In a terminal, Expo reads Ctrl-C as a key, so no signal reaches the content server.
  expo.on('exit', async exitCode => {
    if (contentServer?.kill()) await once(contentServer, 'exit');
    process.exit(exitCode ?? 0);
  });
}

void startServers();
