import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getValuesAtEntry } from './history';

const rowArbitrary = fc.record({ level: fc.nat(2), module: fc.option(fc.nat(2)) });

/** The log row for a write that turns `oldRow` into `newRow`. Null is a row that does not exist. */
function createLogRow(id, oldRow, newRow) {
  if (!oldRow) return { id, action: 'insert' };
  if (!newRow) return { id, action: 'delete', oldValues: oldRow };
  const changedEntries = Object.entries(oldRow).filter(([field, value]) => newRow[field] !== value);
  return { id, action: 'update', oldValues: Object.fromEntries(changedEntries) };
}

it('returns the row as each write left it, after any inserts, updates and deletes', () => {
  fc.assert(
    fc.property(fc.array(fc.option(rowArbitrary)), (versions) => {
      const writes = versions
        .map((newRow, index) => ({ oldRow: versions[index - 1], newRow }))
        .filter(({ oldRow, newRow }) => oldRow || newRow);
      const logRows = writes.map(({ oldRow, newRow }, id) => createLogRow(id, oldRow, newRow));
      const history = {
        currentValues: versions.at(-1),
        changes: logRows.flatMap(({ id, oldValues }) =>
          oldValues ? { logId: id, oldValues } : [],
        ),
      };

      expect(logRows.map((entry) => getValuesAtEntry(history, entry).values)).toEqual(
        writes.map(({ oldRow, newRow }) => newRow ?? oldRow),
      );
    }),
  );
});
