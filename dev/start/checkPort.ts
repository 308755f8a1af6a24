import { once } from 'node:events';
import { createServer } from 'node:net';

/** Returns whether a server can listen on `port`, and prints the remedy if it cannot. */
export async function checkPort(port: number, serverName: string): Promise<boolean> {
  const probeServer = createServer();
  try {
    await once(probeServer.listen(port), 'listening');
  } catch {
    console.error(
      `The ${serverName} needs port ${port}, which is in use. Stop the other process ` +
        `(\`lsof -i :${port}\` names it), or change the port in dev/ports.ts.`,
    );
    return false;
  }
  await once(probeServer.close(), 'close');
  return true;
}
