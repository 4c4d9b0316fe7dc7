import { packLines, type CalculatedLine, type LineBatch } from '../lineBatch';
import { createRowCalculator, type OrdinarySetup } from '../ordinaryLines';

export interface LineTask {
  /** The tasks of one calculation share it, and have the same `setup`. */
  calculationId: string;
  setup: OrdinarySetup;
  rows: string[];
}

let latest: { calculationId: string; calculateRow: (row: string) => CalculatedLine } | undefined;

/** One at a time, so that a line's objects are garbage before a collection has to copy them. */
function* calculateLines({ calculationId, setup, rows }: LineTask): Generator<CalculatedLine> {
  if (latest?.calculationId !== calculationId) {
    latest = { calculationId, calculateRow: createRowCalculator(setup) };
  }
  const { calculateRow } = latest;
  for (const row of rows) yield calculateRow(row);
}

export function runLineTask(task: LineTask): LineBatch {
  return packLines(calculateLines(task));
}
