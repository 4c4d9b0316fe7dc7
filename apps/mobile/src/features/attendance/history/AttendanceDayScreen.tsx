import type { ReactNode } from 'react';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { useCompany } from '../../companies/companyContext';
import { CorrectionFooter } from '../corrections/CorrectionFooter';
import { DayRequest } from '../corrections/DayRequest';
import { DayRecords } from './DayRecords';
import { DaySummary } from './DaySummary';
import { HoursSection } from './HoursSection';
import { useDayRecord } from './queries';

export function AttendanceDayScreen({ route }: ScreenProps<'AttendanceDay'>): ReactNode {
  const { employeeId, employeeName, date } = route.params;
  const { formatWeekdayDate } = useFormatter();
  const isOwn = useCompany().employeeId === employeeId;
  const query = useDayRecord(employeeId, date);
  const ownRecord = isOwn ? getVisibleData(query) : undefined;

  return (
    <Screen
      title={formatWeekdayDate(date)}
      subtitle={isOwn ? undefined : employeeName}
      footer={ownRecord && <CorrectionFooter record={ownRecord} />}
    >
      <QueryView query={query}>
        {(record) => (
          <ScrollContent onRefresh={query.refetch}>
            <DaySummary day={record.day} />
            {record.correctionRequests.map((request) => (
              <DayRequest key={request.id} request={request} />
            ))}
            <HoursSection record={record} />
            <DayRecords record={record} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
