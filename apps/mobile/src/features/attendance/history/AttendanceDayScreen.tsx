import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { useCompany, useHasAccess } from '../../companies/companyContext';
import { RecordSections } from '../adjustments/RecordSections';
import { CorrectionFooter } from '../corrections/CorrectionFooter';
import { DayRequest } from '../corrections/DayRequest';
import { DaySummary } from './DaySummary';
import { HoursSection } from './HoursSection';
import { useDayRecord } from './queries';

export function AttendanceDayScreen({
  route,
  navigation,
}: ScreenProps<'AttendanceDay'>): ReactNode {
  const { employeeId, employeeName, date } = route.params;
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatter();
  const isOwn = useCompany().employeeId === employeeId;
  const query = useDayRecord(employeeId, date);
  const canWrite = useHasAccess({ attendance: 'write' });
  const visibleRecord = getVisibleData(query);

  function renderFooter(): ReactNode {
    if (!visibleRecord) return null;
    if (isOwn) return <CorrectionFooter record={visibleRecord} />;

    // A shift is adjusted on its own screen.
    const { day } = visibleRecord;
    if (day.periods.some(({ shift }) => shift)) return null;
    return (
      <Button
        label={t('attendance.adjustments.title')}
        isDisabled={!canWrite}
        onPress={() => navigation.navigate('DayAdjustmentForm', { employeeId, employeeName, day })}
      />
    );
  }

  return (
    <Screen
      title={formatWeekdayDate(date)}
      subtitle={isOwn ? undefined : employeeName}
      footer={renderFooter()}
    >
      <QueryView query={query}>
        {(record) => (
          <ScrollContent onRefresh={query.refetch}>
            <DaySummary day={record.day} />
            {record.correctionRequests.map((request) => (
              <DayRequest key={request.id} request={request} />
            ))}
            <HoursSection record={record} />
            <RecordSections checkIns={record.checkIns} adjustments={record.adjustments} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
