import { packLines, type CalculatedLine, type LineBatch } from '../lineBatch';
import { createRowCalculator, type OrdinarySetup } from '../ordinaryLines';

export interface LineTask {
  setup: OrdinarySetup;
  rows: string[];
}

/** One at a time, so that a line's objects are garbage before a collection has to copy them. */
function* calculateLines({ setup, rows }: LineTask): Generator<CalculatedLine> {
  const calculateRow = createRowCalculator(setup);
  for (const row of rows) yield calculateRow(row);
}

export function runLineTask(task: LineTask): LineBatch {
  return packLines(calculateLines(task));
}
