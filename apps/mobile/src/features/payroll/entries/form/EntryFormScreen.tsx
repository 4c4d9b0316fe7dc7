import { mergeChanges } from '@workforce/domain/payroll/entries/changeRules';
import { conceptRules } from '@workforce/domain/payroll/entries/conceptRules';
import { entryBatchSchema, type EntryBatch } from '@workforce/domain/payroll/entries/schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../../device/hooks';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { useFeedback } from '../../../../ui/feedback/feedbackContext';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { getChangedFields } from '../../../../ui/form/getChangedFields';
import { TextField } from '../../../../ui/form/TextField';
import { useZodForm } from '../../../../ui/form/useZodForm';
import { Section } from '../../../../ui/layout/Section';
import { Notice } from '../../../../ui/Notice';
import { SegmentedControl } from '../../../../ui/SegmentedControl';
import { useHasAccess } from '../../../companies/companyContext';
import { useToday } from '../../../companies/useToday';
import { EmployeesField } from '../../../employees/EmployeesField';
import { useCreateEntries, useUpdateEntry } from '../queries';
import { AmountFields } from './AmountFields';
import { ConceptField } from './ConceptField';
import { DateFields } from './DateFields';
import { setEntryKind } from './entryForm';
import { PlanSummary } from './PlanSummary';

const EMPTY_FIELDS = {
  concept: 'bonus',
  recurrence: 'once',
  description: null,
  endDate: null,
  amount: null,
  percent: null,
  totalAmount: null,
  installmentCount: null,
} as const;

export function EntryFormScreen({ route }: ScreenProps<'PayrollEntryForm'>): ReactNode {
  const { entry, employee, startDate, needsRecalculation } = route.params;
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const canWrite = useHasAccess({ payroll: 'write' });
  const today = useToday();
  const newEntryId = useNewRecordId();
  const createEntries = useCreateEntries();
  const updateEntry = useUpdateEntry();

  const employeeId = entry?.employeeId ?? employee?.id;
  const initialFields = {
    ...EMPTY_FIELDS,
    startDate: startDate ?? today,
    employeeIds: employeeId ? [employeeId] : [],
    ...(entry && mergeChanges(entry, {})),
  };
  const form = useZodForm(entryBatchSchema, initialFields);
  const [concept, recurrence = 'once'] = useWatch({
    control: form.control,
    name: ['concept', 'recurrence'],
  });
  const { recurrences, requiresDescription } = conceptRules[concept];
  const isStarted = Number(entry?.paidAmount) > 0;

  async function saveEntry(fields: EntryBatch): Promise<void> {
    await (entry
      ? updateEntry.mutateAsync({ ...getChangedFields(initialFields, fields), id: entry.id })
      : createEntries.mutateAsync({ ...fields, id: newEntryId }));
    if (needsRecalculation) showMessage(t('payrollEntries.form.recalculate'));
  }

  return (
    <FormScreen
      title={entry ? t(`payroll.concepts.${concept}`) : t('payrollEntries.new')}
      subtitle={entry?.employeeName ?? employee?.name}
      form={form}
      summary={<PlanSummary form={form} paidAmount={entry?.paidAmount ?? '0'} />}
      isReadOnly={!canWrite}
      onSubmit={saveEntry}
    >
      {isStarted && (
        <Notice tone="neutral" message={t('payrollEntries.form.appliesToOpenPeriods')} />
      )}
      {!entry && (
        <Section>
          {!employee && (
            <EmployeesField
              form={form}
              name="employeeIds"
              label={t('payrollEntries.form.employees')}
            />
          )}
          <ConceptField form={form} />
        </Section>
      )}
      {recurrences.length > 1 && !isStarted && (
        <SegmentedControl
          options={recurrences.map((value) => ({
            value,
            label: t(`payrollEntries.recurrences.${value}`),
          }))}
          value={recurrence}
          onChange={(value) => setEntryKind(form, concept, value)}
        />
      )}
      <AmountFields
        key={concept + recurrence}
        form={form}
        concept={concept}
        recurrence={recurrence}
      />
      <DateFields form={form} recurrence={recurrence} isStarted={isStarted} />
      <Section>
        <TextField
          form={form}
          name="description"
          isNullable
          label={t(`payrollEntries.form.${requiresDescription ? 'courtOrder' : 'description'}`)}
          hint={t('payrollEntries.form.descriptionHint')}
        />
      </Section>
    </FormScreen>
  );
}
