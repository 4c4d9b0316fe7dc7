import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { QueryView } from '../../../ui/query/QueryView';
import { useApprovalCounts } from './queries';

const lists = [
  { screen: 'OvertimeProposals', field: 'overtimeProposalCount', icon: 'clock-plus-outline' },
  { screen: 'FlaggedCheckIns', field: 'flaggedCheckInCount', icon: 'flag-outline' },
  { screen: 'LeaveRequests', field: 'leaveRequestCount', icon: 'calendar-remove-outline' },
  { screen: 'CorrectionRequests', field: 'correctionRequestCount', icon: 'clock-edit-outline' },
] as const;

export function AttendanceApprovalsScreen({
  navigation,
}: ScreenProps<'AttendanceApprovals'>): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const query = useApprovalCounts();

  function renderCount(count: number): ReactNode {
    return (
      <AppText
        variant={count > 0 ? 'title' : 'body'}
        tone={count > 0 ? 'info' : 'neutral'}
        aria-label={t('approvals.pendingCount', { count })}
      >
        {formatNumber(count)}
      </AppText>
    );
  }

  return (
    <Screen title={t('approvals.title')}>
      <QueryView query={query}>
        {(counts) => (
          <ScrollContent onRefresh={query.refetch}>
            <Section title={t('approvals.waiting')}>
              {lists.map(({ screen, field, icon }) => (
                <Row
                  key={screen}
                  icon={icon}
                  title={t(`approvals.lists.${screen}.title`)}
                  subtitle={t(`approvals.lists.${screen}.description`)}
                  trailing={renderCount(counts[field])}
                  onPress={() => navigation.navigate(screen)}
                />
              ))}
            </Section>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
