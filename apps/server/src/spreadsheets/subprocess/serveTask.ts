import { LimitError } from './limits';

/** The child's side of `runTask`. */
export function serveTask<Input>(task: (input: Input) => unknown): void {
  process.on('message', async (input: Input) => {
    try {
      process.send?.({ result: await task(input) });
    } catch (error) {
      process.send?.({
        failure: { message: (error as Error).message, isLimit: error instanceof LimitError },
      });
    }
  });
}
