import type { VacationBalance } from '@workforce/domain/attendance/leaves/balanceSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import { AppText } from '../../../../ui/AppText';
import { Row } from '../../../../ui/layout/Row';
import { QueryView } from '../../../../ui/query/QueryView';
import { useVacationBalance } from './queries';

interface VacationCardProps {
  employeeId: string;
  onPress?: () => void;
}

/** A row of a `Section`, with the available days as its main figure. */
export function VacationCard({ employeeId, onPress }: VacationCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  function renderBalance(balance: VacationBalance): ReactNode {
    const { availableDays, requestedDays, nextEntitlement } = balance;
    return (
      <Row title={t('leaves.balance.available')} onPress={onPress}>
        <AppText variant="figure" tone={availableDays < 0 ? 'critical' : undefined}>
          {t('leaves.dayCount', { count: availableDays })}
        </AppText>
        {requestedDays > 0 && (
          <AppText variant="secondary">
            {t('leaves.balance.requested', { count: requestedDays })}
          </AppText>
        )}
        {nextEntitlement && (
          <AppText variant="secondary">
            {t('leaves.balance.next', {
              dayCount: nextEntitlement.earnedDays,
              date: formatDate(nextEntitlement.anniversary),
            })}
          </AppText>
        )}
      </Row>
    );
  }

  return <QueryView query={useVacationBalance(employeeId)}>{renderBalance}</QueryView>;
}
