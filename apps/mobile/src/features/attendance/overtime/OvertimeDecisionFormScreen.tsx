import {
  createOvertimeChoiceSchema,
  mapChoiceToDecisions,
  overtimeChoices,
  type OvertimeChoice,
} from '@workforce/domain/attendance/overtime/decisionForm';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { BatchSummaryRow } from '../approvals/BatchSummaryRow';
import { useDecisionAccess } from '../approvals/useDecisionAccess';
import { useAttendanceFormatter } from '../useAttendanceFormatter';
import { ProposalNotices } from './ProposalNotices';
import { ProposalRow } from './ProposalRow';
import { useDecideOvertime } from './queries';

export function OvertimeDecisionFormScreen({
  route,
  navigation,
}: ScreenProps<'OvertimeDecisionForm'>): ReactNode {
  const { proposals } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatDuration } = useAttendanceFormatter();
  const { showMessage } = useFeedback();
  const { hasLevel, canDecide } = useDecisionAccess('approve');
  const decideOvertime = useDecideOvertime();
  const form = useZodForm(createOvertimeChoiceSchema(proposals), {
    maxMinutes: null,
    reason: null,
  });
  const choice = useWatch({ control: form.control, name: 'choice' });
  // The previous choice's minutes and errors do not apply to this one.
  useEffect(() => {
    form.setValue('maxMinutes', null);
    form.clearErrors();
  }, [form, choice]);
  const count = proposals.length;
  const onlyProposal = count === 1 ? proposals[0] : undefined;
  const duration = formatDuration(proposals.reduce((sum, { minutes }) => sum + minutes, 0));

  async function saveDecisions(values: OvertimeChoice): Promise<void> {
    const result = await decideOvertime.mutateAsync(mapChoiceToDecisions(proposals, values));
    showMessage(t('approvals.saved', { count: result.createdCount }));
  }

  return (
    <FormScreen
      title={t('overtime.formTitle')}
      form={form}
      isReadOnly={!hasLevel}
      onSubmit={saveDecisions}
    >
      {hasLevel && !proposals.every(canDecide) && (
        <Notice tone="warning" message={t('attendance.errors.OWN_RECORD')} />
      )}
      {onlyProposal ? (
        <Section title={`${formatDate(onlyProposal.date)} · ${onlyProposal.plantName}`}>
          <ProposalRow proposal={onlyProposal} />
          <Row
            title={t('overtime.openDay')}
            onPress={() => {
              const { employeeId, employeeName, date } = onlyProposal;
              navigation.navigate('AttendanceDay', { employeeId, employeeName, date });
            }}
          />
        </Section>
      ) : (
        <Section>
          <BatchSummaryRow title={t('overtime.summary', { count, duration })} records={proposals} />
        </Section>
      )}
      <ProposalNotices proposals={proposals} />
      <ChoiceField
        form={form}
        name="choice"
        label={t('approvals.decision')}
        options={overtimeChoices.map((value) => ({
          value,
          label: t(`overtime.choices.${value}.label`, { duration }),
          description: t(`overtime.choices.${value}.description`),
        }))}
      />
      <Section footnote={t('overtime.reasonHint')}>
        {choice === 'limit' && (
          <TextField
            form={form}
            name="maxMinutes"
            kind="integer"
            isNullable
            label={t('overtime.maxMinutes', { count })}
          />
        )}
        <TextField
          form={form}
          name="reason"
          kind="note"
          isNullable
          label={t(choice === 'approve' ? 'overtime.optionalReason' : 'approvals.reason')}
        />
      </Section>
    </FormScreen>
  );
}
