import { listDates } from '../calendar';
import { findEmployment } from '../employees/employment';
import { deriveSbcSteps } from '../employees/sbcDerivation';
import type { SbcDerivation } from '../employees/sbcSchemas';
import type { LineInput } from '../payroll/engine/lineInput';
import type { ParameterEntry } from '../payroll/parameters/schemas';
import { resolveParameters } from '../payroll/parameters/validity';

/** The steps to the SBC on the last day whose wage a line pays. Null if it pays none. */
export function deriveLineSbc(input: LineInput, entries: ParameterEntry[]): SbcDerivation | null {
  const date = input.payableRanges
    .flatMap(({ start, end }) => listDates(start, end))
    .filter((payableDate) => findEmployment(input.employments, payableDate))
    .sort()
    .at(-1);
  const employment = date && findEmployment(input.employments, date);
  if (!employment) return null;
  const { hireDate } = employment;
  return deriveSbcSteps(input, { hireDate, date }, resolveParameters(entries, date));
}
