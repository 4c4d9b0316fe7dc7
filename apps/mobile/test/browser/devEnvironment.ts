import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import {
  dropDatabase,
  generateDatabaseName,
  getSiblingDatabaseUrl,
} from '@workforce/server/dev/databases';

async function findFreePort() {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return String(port);
}

/** Runs `npm run dev` on free ports and a database of its own. */
export async function startDevEnvironment() {
  const databaseName = generateDatabaseName('browser');
  const [serverPort, previewPort] = [await findFreePort(), await findFreePort()];
  const { PATH, HOME, PGPASSWORD } = process.env;
  const devProcess = spawn('npm', ['run', 'dev'], {
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      PATH,
      HOME,
      PGPASSWORD,
      PORT: serverPort,
      RCT_METRO_PORT: previewPort,
      DATABASE_URL: getSiblingDatabaseUrl(databaseName),
    },
  });
  const closed = once(devProcess, 'close');
  let output = '';
  devProcess.stdout.setEncoding('utf8').on('data', (text) => (output += text));

  async function waitForOutput(pattern: RegExp) {
    while (!pattern.test(output)) {
      if (devProcess.stdout.closed) throw new Error(`npm run dev exited:\n${output}`);
      await Promise.race([once(devProcess.stdout, 'data'), closed]);
    }
    return pattern.exec(output);
  }

  await waitForOutput(/Waiting on http/);
  const [, previewUrl] = await waitForOutput(/Preview: (\S+)/);
  return {
    previewUrl,
    waitForCode: async (email) =>
      (await waitForOutput(new RegExp(`E-mail to ${email}.*?\\?code=(\\w+)`, 's')))[1],
    /** Does what Ctrl-C does in a terminal. */
    async stop() {
      process.kill(-devProcess.pid, 'SIGINT');
      await closed;
      await dropDatabase(databaseName);
    },
  };
}
