import { useNavigation } from '@react-navigation/native';
import { requireReadInAny } from '@workforce/domain/access';
import type { LeaveDetail } from '@workforce/domain/attendance/leaves/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { AppText } from '../../../../ui/AppText';
import { Row } from '../../../../ui/layout/Row';
import { Screen } from '../../../../ui/layout/Screen';
import { ScrollContent } from '../../../../ui/layout/ScrollContent';
import { Section } from '../../../../ui/layout/Section';
import { getVisibleData, QueryView } from '../../../../ui/query/QueryView';
import { StatusChip } from '../../../../ui/StatusChip';
import { useHasAccess } from '../../../companies/companyContext';
import { CountedDatesRow } from '../CountedDatesRow';
import { leaveStatusStyles } from '../leaveStyles';
import { useLeave } from '../queries';
import { CertificateSection } from './CertificateSection';
import { DecisionButtons } from './DecisionButtons';
import { LeaveChangeActions } from './LeaveChangeActions';
import { LeaveTimeline } from './LeaveTimeline';

function LeaveSummary({ leave }: { leave: LeaveDetail }): ReactNode {
  const { status, remainingDays, note } = leave;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useFormatter();
  const readsAllLeaves = useHasAccess(requireReadInAny('attendance', 'payroll'));
  const employee = { id: leave.employeeId, name: leave.employeeName };

  return (
    <Section>
      <Row title={t(`attendance.leaveTypes.${leave.type}`)}>
        <AppText variant="title">{formatDateRange(leave.startDate, leave.endDate)}</AppText>
        <StatusChip {...leaveStatusStyles[status]} label={t(`leaves.statuses.${status}`)} />
      </Row>
      {readsAllLeaves && (
        <Row
          title={employee.name}
          subtitle={t('leaves.detail.openEmployee')}
          onPress={() => navigation.navigate('EmployeeLeaves', { employee })}
        />
      )}
      <CountedDatesRow type={leave.type} countedDates={leave.countedDates} />
      {remainingDays !== null && (
        <Row
          title={t('leaves.detail.balanceIfApproved')}
          tone={remainingDays < 0 ? 'critical' : undefined}
          value={t('leaves.dayCount', { count: remainingDays })}
        />
      )}
      {note && <Row title={t('leaves.note')} subtitle={note} />}
    </Section>
  );
}

export function LeaveScreen({ route }: ScreenProps<'Leave'>): ReactNode {
  const { t } = useTranslation();
  const query = useLeave(route.params.leaveId);
  const loadedLeave = getVisibleData(query);
  const showsDecision = useHasAccess({ attendance: 'read' }) && loadedLeave?.status === 'requested';

  return (
    <Screen
      title={t('leaves.detail.title')}
      footer={showsDecision && <DecisionButtons leave={loadedLeave} />}
    >
      <QueryView query={query}>
        {(leave) => (
          <ScrollContent onRefresh={query.refetch}>
            <LeaveSummary leave={leave} />
            {leave.type === 'sick' && <CertificateSection leave={leave} />}
            <LeaveTimeline leave={leave} />
            <LeaveChangeActions leave={leave} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
