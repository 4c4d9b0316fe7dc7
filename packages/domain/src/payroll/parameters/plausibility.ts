import { ValidationError } from '../../errors';
import { Decimal, serializeMoney } from '../../money';
import { FIRST_SUPPORTED_DATE, legalEntries } from './legalEntries';
import {
  minimumWageNames,
  type NewParameterEntry,
  type ParameterEntry,
  type ScalarParameterName,
} from './schemas';
import { getLatestEntry } from './validity';

const MAX_CHANGE_FACTOR = 2;

const wageNames: ScalarParameterName[] = Object.values(minimumWageNames);
const checkedNames: ScalarParameterName[] = ['uma', 'umi', 'subsidyIncomeCap', ...wageNames];

/** Rejects a minimum wage below the legal one, a monthly figure for a daily one, and a lost digit. */
export function assertPlausibleEntry(entry: NewParameterEntry, entries: ParameterEntry[]): void {
  const name = checkedNames.find((checkedName) => checkedName === entry.name);
  if (!name || typeof entry.value !== 'string') return;

  const date = entry.validFrom < FIRST_SUPPORTED_DATE ? FIRST_SUPPORTED_DATE : entry.validFrom;
  const currentValue = new Decimal(getLatestEntry(entries, name, date).value);
  const minimum = wageNames.includes(name)
    ? getLatestEntry(legalEntries, name, date).value
    : serializeMoney(currentValue.dividedBy(MAX_CHANGE_FACTOR));
  const maximum = serializeMoney(currentValue.times(MAX_CHANGE_FACTOR));

  const value = new Decimal(entry.value);
  if (value.lt(minimum) || value.gt(maximum)) {
    const detail = `${name} ${entry.value} is not between ${minimum} and ${maximum}`;
    const parameters = { minimum, maximum };
    throw new ValidationError({ value: { code: 'IMPLAUSIBLE_VALUE', detail, parameters } });
  }
}
