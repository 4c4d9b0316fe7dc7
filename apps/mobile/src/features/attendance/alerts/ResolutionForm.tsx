import {
  bulkResolutionSchema,
  type AlertGroup,
  type BulkResolution,
} from '@workforce/domain/attendance/alertSchemas';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useZodForm } from '../../../ui/form/useZodForm';
import { useHasAccess } from '../../companies/companyContext';
import { countAlerts } from './countAlerts';
import { NoteField } from './NoteField';
import { useResolveAlerts } from './queries';

// The choice decides the day's pay, so it has no default.
const absenceResolutionSchema = bulkResolutionSchema.required({ isExcused: true });

interface ResolutionFormProps {
  title: string;
  submitLabel: string;
  groups: Pick<AlertGroup, 'type' | 'hasCheckIn' | 'alertIds'>[];
  /** Navigates away. Without it, the screen closes. */
  onResolved?: () => void;
  /** Says which alerts these are. */
  children: ReactNode;
}

/** Resolves one alert or many, and asks only the questions that their types need. */
export function ResolutionForm(props: ResolutionFormProps): ReactNode {
  const { title, submitLabel, groups, onResolved, children } = props;
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const canWrite = useHasAccess({ attendance: 'write' });
  const resolveAlerts = useResolveAlerts();
  const counts = countAlerts(groups);
  const form = useZodForm<BulkResolution, BulkResolution>(
    counts.absent > 0 ? absenceResolutionSchema : bulkResolutionSchema,
    { alertIds: groups.flatMap(({ alertIds }) => alertIds), note: '', isMissingExcused: false },
  );

  async function saveResolution(resolution: BulkResolution): Promise<void> {
    const { resolvedCount, excusedCount, skippedCount } =
      await resolveAlerts.mutateAsync(resolution);
    const isExcuseRequested = resolution.isExcused || resolution.isMissingExcused;
    const messages = [
      resolvedCount > 0 && t('attendanceDay.alerts.resolved', { count: resolvedCount }),
      isExcuseRequested && t('attendanceDay.alerts.excused', { count: excusedCount }),
      skippedCount > 0 && t('attendanceDay.alerts.skipped', { count: skippedCount }),
    ];
    showMessage(messages.filter(Boolean).join(' '));
    onResolved?.();
  }

  function getChoices(
    question: 'absent' | 'missing',
  ): ComponentProps<typeof ChoiceField>['options'] {
    return (['excused', 'notExcused'] as const).map((answer) => ({
      value: answer === 'excused',
      label: t(`attendanceDay.alerts.${question}.${answer}`, { count: counts[question] }),
      description: t(`attendanceDay.alerts.${question}.${answer}Effect`),
    }));
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={submitLabel}
      isReadOnly={!canWrite}
      onSubmit={saveResolution}
    >
      {children}
      {counts.absent > 0 && (
        <ChoiceField
          form={form}
          name="isExcused"
          label={t('attendanceDay.alerts.absent.question', { count: counts.absent })}
          options={getChoices('absent')}
        />
      )}
      {counts.missing > 0 && (
        <ChoiceField
          form={form}
          name="isMissingExcused"
          label={t('attendanceDay.alerts.missing.question', { count: counts.missing })}
          options={getChoices('missing')}
        />
      )}
      <NoteField form={form} counts={counts} />
    </FormScreen>
  );
}
