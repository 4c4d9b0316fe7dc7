import { getLocalDate } from '@workforce/domain/calendar';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { useCompany } from '../../companies/companyContext';

/** In the company's time zone. */
export function useExpiryLabel(expiresAt: string): string {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatTime } = useFormatter();
  const { timeZone } = useCompany();
  return t('members.activationCodes.validUntil', {
    date: formatWeekdayDate(getLocalDate(new Date(expiresAt), timeZone)),
    time: formatTime(expiresAt, timeZone),
  });
}
