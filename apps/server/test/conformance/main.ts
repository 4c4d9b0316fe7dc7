// `npm run test:conformance -- DIRECTORY` runs the tests beside this file on DIRECTORY's public cases.
import path from 'node:path';
import { startVitest } from 'vitest/node';

const [directory, ...fileFilters] = process.argv.slice(2);
if (!directory) {
  console.error('usage: npm run test:conformance -- DIRECTORY');
  process.exit(2);
}

process.env.CONFORMANCE_DIRECTORY = path.resolve(process.env.INIT_CWD ?? '.', directory);
await startVitest('test', fileFilters, { project: 'conformance', watch: false });
