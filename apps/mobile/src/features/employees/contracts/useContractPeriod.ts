import type { Contract } from '@workforce/domain/employees/contracts/schemas';
import { getEffectiveEnd } from '@workforce/domain/employees/contracts/status';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';

/** `Jun 1, 2026 – Jan 31, 2027`, or `From Jun 1, 2026`. */
export function useContractPeriod(contract: Contract): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const start = formatDate(contract.start);
  const end = getEffectiveEnd(contract);
  return end ? `${start} – ${formatDate(end)}` : t('contracts.from', { date: start });
}
