import { alertResolutionSchema } from '@workforce/domain/attendance/alertSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { useHasAccess } from '../../companies/companyContext';
import { useShiftRecords } from '../adjustments/queries';
import { ShiftHeaderRow } from '../shifts/ShiftHeaderRow';
import { AlertChip } from './AlertChip';
import { useResolveAlert } from './queries';

// The choice decides the day's pay, so it has no default.
const absenceResolutionSchema = alertResolutionSchema.required({ isExcused: true });

export function ResolveAlertScreen({ route, navigation }: ScreenProps<'ResolveAlert'>): ReactNode {
  const { alert } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ attendance: 'write' });
  const resolveAlert = useResolveAlert(alert.id);
  const isAbsence = alert.type === 'absent';
  const hasUncountedCheckIn = useShiftRecords(alert.shiftId).data?.checkIns.some(
    ({ isCounted }) => !isCounted,
  );
  const form = useZodForm(isAbsence ? absenceResolutionSchema : alertResolutionSchema, {
    note: '',
  });

  return (
    <FormScreen
      title={t('attendance.alerts.resolveTitle')}
      form={form}
      submitLabel={t('attendance.alerts.resolve')}
      isReadOnly={!canWrite}
      onSubmit={resolveAlert.mutateAsync}
    >
      <Section>
        <ShiftHeaderRow shift={alert}>
          <AlertChip alert={alert} />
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
      {isAbsence && (
        <ChoiceField
          form={form}
          name="isExcused"
          label={t('attendance.alerts.isExcused')}
          options={(['excused', 'absent'] as const).map((type) => ({
            value: type === 'excused',
            label: t(`attendance.adjustments.types.${type}`),
            description: t(`attendance.adjustments.effects.${type}`),
          }))}
        />
      )}
      <Section>
        <TextField form={form} name="note" kind="note" label={t('attendance.alerts.note')} />
      </Section>
    </FormScreen>
  );
}
