import path from 'node:path';

import { expect } from '@playwright/test';

import { openApp } from '../support/openApp';
import { test } from './serverFixtures';

const TOPIC_PATH = path.join(__dirname, 'weekly-topic.yaml');
// The topic's week precedes every bundled topic and has passed on the server's real clock.
const TIME_IN_TOPIC_WEEK = '2025-01-09T12:00:00+01:00';

test('an imported topic appears in the open Discover tab', async ({ contentServer, page }) => {
  const socketCreation = page.waitForEvent('websocket');
  await openApp(page, { path: 'topics', now: TIME_IN_TOPIC_WEEK, apiUrl: contentServer.apiUrl });
  const socket = await socketCreation;
  const socketMessages = [];
  socket.on('framereceived', ({ payload }) => socketMessages.push(JSON.parse(payload)));

  await contentServer.runCommand('import-topics', TOPIC_PATH);

  await expect(page.getByRole('button', { name: 'Frisch importiertes Thema' })).toBeVisible();
  expect(socketMessages).toContainEqual({ type: 'topicsChanged' });
});
