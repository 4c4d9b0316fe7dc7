import { packLines, type LineBatch } from '../lineBatch';
import { createRowCalculator, type OrdinarySetup } from '../ordinaryLines';

export interface LineTask {
  setup: OrdinarySetup;
  rows: string[];
}

export function runLineTask({ setup, rows }: LineTask): LineBatch {
  return packLines(rows.map(createRowCalculator(setup)));
}
