import process from 'node:process';

/** Bounds what the parent has to deserialize. */
const MAX_CELL_COUNT = 2_000_000;

export class LimitError extends Error {}

/** @param {{ data: unknown[][] }[]} sheets */
export function assertCellCount(sheets) {
  const cellCount = sheets.flatMap(({ data }) => data).reduce((sum, row) => sum + row.length, 0);
  if (cellCount > MAX_CELL_COUNT) {
    throw new LimitError(`cell count ${cellCount} exceeds ${MAX_CELL_COUNT}`);
  }
}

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
