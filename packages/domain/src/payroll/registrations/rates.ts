import { states, type StateCode } from '../../compliance/calendar/states';
import { Decimal } from '../../money';
import { applyPercent } from '../engine/arithmetic';

/** LSS art. 74. */
export const MIN_WORK_RISK_PERCENT = 0.5;
export const MAX_WORK_RISK_PERCENT = 15;

/** LSS art. 73: the mean premium of each class, which a new registration pays. */
export const riskClassPercents = {
  I: '0.54355',
  II: '1.13065',
  III: '2.5984',
  IV: '4.65325',
  V: '7.58875',
};

/** As a percentage of the tax. Ley de Hacienda de Chihuahua arts. 79 to 82: for its universities. */
const surchargePercents: Partial<Record<StateCode, number>> = { CHH: 6 };

/** The state's payroll tax rate with its surcharge, or null if it has none. */
export function findSurchargedTaxPercent(state: StateCode): string | null {
  const surchargePercent = surchargePercents[state];
  if (surchargePercent === undefined) return null;

  const percent = new Decimal(states[state].isnPercent);
  return percent.plus(applyPercent(percent, surchargePercent)).toFixed();
}
