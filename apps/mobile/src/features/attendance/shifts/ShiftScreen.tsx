import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { ShiftRecords } from '../adjustments/ShiftRecords';
import { ShiftAlerts } from '../alerts/ShiftAlerts';
import { useDecisionAccess } from '../approvals/useDecisionAccess';
import { useShift } from './queries';
import { ShiftActions } from './ShiftActions';
import { ShiftSummary } from './ShiftSummary';

/** An employee who opens their own shift sees its records, and no alerts or actions. */
export function ShiftScreen({ route, navigation }: ScreenProps<'Shift'>): ReactNode {
  const { t } = useTranslation();
  const canRead = useHasAccess({ attendance: 'read' });
  const { canDecide } = useDecisionAccess('write');
  const query = useShift(route.params.shiftId);
  const managedShift = canRead ? getVisibleData(query) : undefined;

  return (
    <Screen
      title={t('attendance.shifts.shift')}
      actions={managedShift && <ShiftActions shift={managedShift} />}
      footer={
        managedShift && (
          <Button
            label={t('attendance.adjustments.title')}
            isDisabled={!canDecide(managedShift)}
            onPress={() => navigation.navigate('AdjustmentForm', { shift: managedShift })}
          />
        )
      }
    >
      <QueryView query={query}>
        {(shift) => (
          <ScrollContent onRefresh={query.refetch}>
            <ShiftSummary shift={shift} />
            {canRead && <ShiftAlerts shiftId={shift.id} />}
            <ShiftRecords shift={shift} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
