import { useNavigation } from '@react-navigation/native';
import type { ListedCheckIn } from '@workforce/domain/attendance/checkInSchemas';
import type { Shift } from '@workforce/domain/attendance/shiftSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../ui/layout/Section';
import { QueryView } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { CheckInRow } from '../CheckInRow';
import { AdjustmentRow } from './AdjustmentRow';
import { useShiftRecords } from './queries';

/** The shift's original check-ins and its adjustments. */
export function ShiftRecords({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canRead = useHasAccess({ attendance: 'read' });

  function renderCheckIn(checkIn: ListedCheckIn): ReactNode {
    const openReview = (): void => navigation.navigate('AcceptCheckIn', { shift, checkIn });
    const needsReview = canRead && !checkIn.isCounted;
    return (
      <CheckInRow
        key={checkIn.id}
        checkIn={checkIn}
        onPress={needsReview ? openReview : undefined}
      />
    );
  }

  return (
    <QueryView query={useShiftRecords(shift.id)}>
      {({ checkIns, adjustments }) => (
        <>
          {checkIns.length > 0 && (
            <Section title={t('attendance.checkIns.title')}>{checkIns.map(renderCheckIn)}</Section>
          )}
          {adjustments.length > 0 && (
            <Section title={t('attendance.adjustments.listTitle')}>
              {adjustments.map((adjustment) => (
                <AdjustmentRow
                  key={adjustment.id}
                  adjustment={adjustment}
                  timeZone={shift.timeZone}
                />
              ))}
            </Section>
          )}
        </>
      )}
    </QueryView>
  );
}
