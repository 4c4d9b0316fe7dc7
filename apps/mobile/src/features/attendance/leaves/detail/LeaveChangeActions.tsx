import { useNavigation } from '@react-navigation/native';
import { canDecideLeave, canRequestLeave } from '@workforce/domain/attendance/leaves/rules';
import type { Leave } from '@workforce/domain/attendance/leaves/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import { DestructiveButton } from '../../../../ui/DestructiveButton';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { useCompany } from '../../../companies/companyContext';
import { useCancelLeave } from '../queries';

/** Cancel and End early, as far as the user may. */
export function LeaveChangeActions({ leave }: { leave: Leave }): ReactNode {
  const { status, employeeId, startDate, endDate } = leave;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useFormatter();
  const company = useCompany();
  const cancelLeave = useCancelLeave(leave.id);

  if (status === 'requested' && company.employeeId === employeeId) {
    return (
      <DestructiveButton
        label={t('leaves.detail.withdraw')}
        title={t('leaves.detail.withdrawTitle')}
        message={`${t(`attendance.leaveTypes.${leave.type}`)}, ${formatDateRange(startDate, endDate)}`}
        isDisabled={false}
        onConfirm={() => cancelLeave.mutateAsync({})}
      />
    );
  }

  const canChangeApproved = status === 'approved' && canDecideLeave(company, employeeId);
  const canCancelRequest = status === 'requested' && canRequestLeave(company, employeeId);
  if (!canChangeApproved && !canCancelRequest) return null;
  return (
    <Section>
      {canChangeApproved && startDate < endDate && (
        <Row
          icon="calendar-arrow-left"
          tone="info"
          title={t('leaves.shorten.title')}
          onPress={() => navigation.navigate('ShortenLeaveForm', { leave })}
        />
      )}
      <Row
        icon="cancel"
        tone="critical"
        title={t('leaves.reasonForm.cancel.title')}
        onPress={() => navigation.navigate('LeaveReasonForm', { leave, action: 'cancel' })}
      />
    </Section>
  );
}
