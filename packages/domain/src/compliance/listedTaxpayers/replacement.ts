import { BusinessRuleError } from '../../errors';
import type { ListUploadQuery, TaxpayerList } from './schemas';

/** SAT publishes a list about once a month, some weeks after its date. */
export const OUTDATED_LIST_DAY_COUNT = 60;

/** Why `list` must not replace `savedList`, whose flags it could clear. */
export function findReplacementError(
  list: TaxpayerList,
  savedList: TaxpayerList | undefined,
  { acceptsShorterList }: ListUploadQuery,
): BusinessRuleError | undefined {
  if (!savedList) return undefined;

  const { date, rowCount } = list;
  const { date: savedDate, rowCount: savedRowCount } = savedList;
  if (date < savedDate) {
    const detail = `the list's date ${date} is before ${savedDate}, that of the saved list`;
    return new BusinessRuleError('OLDER_TAXPAYER_LIST', detail, { date, savedDate });
  }
  // A cleared taxpayer stays on the list, so a shorter one is most likely truncated or filtered.
  if (rowCount < savedRowCount && !acceptsShorterList) {
    const detail = `rowCount ${rowCount} is below the saved list's ${savedRowCount}; acceptsShorterList=true replaces it`;
    return new BusinessRuleError('SHORTER_TAXPAYER_LIST', detail, { rowCount, savedRowCount });
  }
  return undefined;
}
