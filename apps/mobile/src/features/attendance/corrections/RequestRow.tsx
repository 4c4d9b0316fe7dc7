import { useNavigation } from '@react-navigation/native';
import { findAdjustedTimes } from '@workforce/domain/attendance/corrections/adjustedTimes';
import type { ListedCorrectionRequest } from '@workforce/domain/attendance/corrections/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout/Row';
import { SelectableRow } from '../../../ui/selection/SelectableRow';
import type { Selection } from '../../../ui/selection/useSelection';
import { spacing } from '../../../ui/theme';
import { useDayFormatter } from '../history/useDayFormatter';
import { RequestDetails } from './RequestDetails';

interface RequestRowProps {
  request: ListedCorrectionRequest;
  /** Undefined if the user cannot decide this request. */
  selection: Selection | undefined;
}

/** A request under what the record says now. */
export function RequestRow({ request, selection }: RequestRowProps): ReactNode {
  const { id, employeeId, employeeName, date, plantName, timeZone, record, status } = request;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekdayDate } = useFormatter();
  const { formatWorkedTimes } = useDayFormatter();
  const openDay = (): void =>
    navigation.navigate('AttendanceDay', { employeeId, employeeName, date });

  const hours = record?.shift
    ? `${record.shift.start}–${record.shift.end}`
    : record && t('attendanceHistory.noShift');
  const rowProps = {
    title: employeeName,
    subtitle: [formatWeekdayDate(date), hours, plantName].filter(Boolean).join(' · '),
    children: (
      <View style={styles.details}>
        {record && status === 'requested' && (
          <AppText>
            {t('corrections.recorded', {
              record: formatWorkedTimes({ ...record, timeZone }) || t('corrections.nothing'),
            })}
          </AppText>
        )}
        <RequestDetails request={request} />
        {status === 'requested' && !findAdjustedTimes(request) && (
          <AppText variant="secondary" tone="warning">
            {t('corrections.outdated')}
          </AppText>
        )}
      </View>
    ),
  };

  if (!selection) return <Row {...rowProps} onPress={openDay} />;
  return (
    <>
      <SelectableRow {...rowProps} id={id} selection={selection} />
      <View style={styles.action}>
        <Button variant="text" label={t('corrections.openDay')} onPress={openDay} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: 2, marginTop: spacing.xs },
  action: { alignSelf: 'flex-start', marginLeft: spacing.xs },
});
