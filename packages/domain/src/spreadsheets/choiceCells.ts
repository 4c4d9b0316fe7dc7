import { getComparisonKey, type Cell, type CellResult } from './cells';
import type { Labels } from './table';

export interface Choice<Value> extends Labels {
  value: Value;
}

/** The parser accepts a choice's value, labels and aliases, in any letter case and without accents. */
export function createChoiceParser<Value>(
  choices: Choice<Value>[],
): (cell: Cell) => CellResult<Value> {
  const valuesByKey = new Map(
    choices.flatMap(({ value, es, en, aliases = [] }) =>
      [String(value), es, en, ...aliases].map((name) => [getComparisonKey(name), value] as const),
    ),
  );
  const parameters = {
    es: choices.map((choice) => choice.es).join(', '),
    en: choices.map((choice) => choice.en).join(', '),
  };
  const error = { code: 'UNKNOWN_CHOICE', detail: `must be one of ${parameters.en}`, parameters };

  return (cell) => {
    const value = valuesByKey.get(getComparisonKey(String(cell)));
    return value === undefined ? { error } : { value };
  };
}
