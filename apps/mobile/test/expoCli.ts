import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

/** Runs Expo's CLI without network access in `projectDirectory`, and returns what it printed. */
export async function runExpo(
  projectDirectory: string,
  cliArguments: string[],
  serverUrl?: string,
) {
  const { stdout } = await promisify(execFile)('npx', ['expo', ...cliArguments], {
    cwd: projectDirectory,
    maxBuffer: Infinity,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
  });
  return stdout;
}

/** Bundles the project into a directory that is deleted after the test file. */
export async function exportProject(
  projectDirectory: string,
  exportArguments: string[],
  serverUrl: string,
) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'workforce-export-'));
  afterAll(() => rm(outputDirectory, { recursive: true }));
  // Metro's cache would keep the server URL of an earlier export.
  await runExpo(
    projectDirectory,
    ['export', '--clear', '--output-dir', outputDirectory, ...exportArguments],
    serverUrl,
  );
  return outputDirectory;
}
