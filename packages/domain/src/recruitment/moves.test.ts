import { expect, it } from 'vitest';
import { applyMove } from './moves';

const movedAt = new Date('2027-01-12T18:00:00Z');

function createColumn(stage, candidateCount, ids) {
  return { stage, candidateCount, items: ids.map((id) => ({ id, stage })) };
}

function createMove(id, from, to) {
  return { candidate: { id, stage: from }, stage: to, movedAt };
}

it('puts the candidate first in the target column, and updates both counts', () => {
  const columns = [createColumn('applied', 2, ['a', 'b']), createColumn('hired', 1, ['c'])];

  expect(applyMove(columns, createMove('b', 'applied', 'hired'))).toMatchObject([
    createColumn('applied', 1, ['a']),
    createColumn('hired', 2, ['b', 'c']),
  ]);
});

it('moves a candidate from a later page', () => {
  const columns = [createColumn('applied', 90, ['a']), createColumn('hired', 0, [])];

  expect(applyMove(columns, createMove('z', 'applied', 'hired'))).toMatchObject([
    createColumn('applied', 89, ['a']),
    createColumn('hired', 1, ['z']),
  ]);
});

it('returns the same columns when they already include the move', () => {
  const columns = [createColumn('applied', 1, ['a']), createColumn('hired', 1, ['b'])];

  expect(applyMove(columns, createMove('b', 'applied', 'hired'))).toBe(columns);
});
