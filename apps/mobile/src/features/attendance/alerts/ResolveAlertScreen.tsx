import type { Alert } from '@workforce/domain/attendance/alertSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { useShiftRecords } from '../adjustments/queries';
import { ShiftHeaderRow } from '../shifts/ShiftHeaderRow';
import { AlertDetails } from './AlertDetails';
import { ResolutionForm } from './ResolutionForm';

export type ResolvableAlert = Omit<Alert, 'dueAt' | 'resolvedAt'>;

export function ResolveAlertScreen({ route, navigation }: ScreenProps<'ResolveAlert'>): ReactNode {
  const { alert } = route.params;
  const { t } = useTranslation();
  const hasUncountedCheckIn = useShiftRecords(alert.shiftId).data?.checkIns.some(
    ({ isCounted }) => !isCounted,
  );

  return (
    <ResolutionForm
      title={t('attendance.alerts.resolveTitle')}
      submitLabel={t('attendance.alerts.resolve')}
      groups={[{ type: alert.type, hasCheckIn: alert.checkInAt !== null, alertIds: [alert.id] }]}
    >
      <Section>
        <ShiftHeaderRow shift={alert}>
          <AlertDetails alert={alert} />
        </ShiftHeaderRow>
        {/* Closes this form, because an adjustment may resolve the alert. */}
        <Row
          title={t('attendance.alerts.openShift')}
          onPress={() => navigation.popTo('Shift', { shiftId: alert.shiftId })}
        />
      </Section>
      {hasUncountedCheckIn && (
        <Notice tone="warning" message={t('attendance.alerts.uncountedCheckIn')} />
      )}
    </ResolutionForm>
  );
}
