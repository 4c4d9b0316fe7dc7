import { useNavigation } from '@react-navigation/native';
import type { DayRecord } from '@workforce/domain/attendance/history/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { useToday } from '../../companies/useToday';

/** One button for each shift of the employee's own day, or one for a day without a shift. */
export function CorrectionFooter({ record }: { record: DayRecord }): ReactNode {
  const { day, correctionRequests, correctionDeadline } = record;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const isExpired = useToday() > correctionDeadline;

  const shifts = day.periods.flatMap(({ shift }) => shift ?? []);
  const targets = (shifts.length > 0 ? shifts : [undefined]).filter(
    (shift) =>
      !isExpired &&
      !correctionRequests.some(
        ({ status, shiftId }) => status === 'requested' && shiftId === (shift?.id ?? null),
      ),
  );
  const hint = isExpired ? 'expired' : targets.length > 0 ? 'open' : 'waiting';

  return (
    <>
      <AppText variant="caption" style={styles.hint}>
        {t(`corrections.deadline.${hint}`, { date: formatDate(correctionDeadline) })}
      </AppText>
      {targets.map((shift) => (
        <Button
          key={shift?.id ?? day.date}
          variant="tonal"
          label={t(shifts.length > 1 ? 'corrections.requestForShift' : 'corrections.request', {
            ...shift,
          })}
          requiresConnection
          onPress={() => navigation.navigate('CorrectionForm', { day, shiftId: shift?.id ?? null })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
