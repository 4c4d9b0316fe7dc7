import process from 'node:process';
import { LimitError } from './limits.mjs';

/**
 * The child's side of `runTask`.
 * @param {(input: never) => unknown} task
 */
export function serveTask(task) {
  process.on('message', async (input) => {
    try {
      process.send({ result: await task(input) });
    } catch (error) {
      process.send({ failure: { message: error.message, isLimit: error instanceof LimitError } });
    }
  });
}
