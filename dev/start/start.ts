import { spawn } from 'node:child_process';

import { API_PORT, STAND_IN_PORT } from '../ports';
import { createStandInServer } from '../standInServer/createStandInServer';
import { startContentServer } from './startContentServer';

const contentServer = startContentServer(API_PORT);
createStandInServer().listen(STAND_IN_PORT);

const apiStatus = contentServer
  ? `http://localhost:${API_PORT}`
  : 'not started (see above); the app works offline';
console.log(`
Versweise
  Phone            scan the QR code below with Expo Go, on the same network
  Browser preview  press w, or open Expo's address below (http://localhost:8081 by default)
  Content server   ${apiStatus}
  Ctrl-C stops everything.
`);

const expo = spawn('expo', ['start', 'dev', ...process.argv.slice(2)], { stdio: 'inherit' });
expo.on('exit', exitCode => process.exit(exitCode ?? 0));
process.on('SIGINT', () => expo.kill('SIGINT'));
process.on('SIGTERM', () => expo.kill('SIGTERM'));
process.on('exit', () => {
  contentServer?.kill();
  expo.kill();
});
