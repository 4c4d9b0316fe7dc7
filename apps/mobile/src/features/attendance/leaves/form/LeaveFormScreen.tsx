import { canDecideLeave } from '@workforce/domain/attendance/leaves/rules';
import { leaveRequestRule } from '@workforce/domain/attendance/leaves/schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../../device/hooks';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { useFeedback } from '../../../../ui/feedback/feedbackContext';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { RecordField } from '../../../../ui/form/RecordField';
import { SwitchField } from '../../../../ui/form/SwitchField';
import { TextField } from '../../../../ui/form/TextField';
import { useZodForm } from '../../../../ui/form/useZodForm';
import { Section } from '../../../../ui/layout/Section';
import { useCompany, useHasAccess } from '../../../companies/companyContext';
import { useToday } from '../../../companies/useToday';
import { useStartUpload } from '../../../files/uploadContext';
import { useRequestLeave } from '../queries';
import { CertificateFields } from './CertificateFields';
import { EmployeeSheet } from './EmployeeSheet';
import { leaveFormSchema, type LeaveFormValues } from './leaveForm';
import { LeavePeriodFields } from './LeavePeriodFields';
import { LeavePreviewSection } from './LeavePreviewSection';

export function LeaveFormScreen({ route }: ScreenProps<'LeaveForm'>): ReactNode {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const company = useCompany();
  const today = useToday();
  const canChooseEmployee = useHasAccess({ attendance: 'write' });
  const { employee, date = today, draft } = route.params;
  const requestLeave = useRequestLeave();
  const startUpload = useStartUpload();
  const defaultEmployeeId = canChooseEmployee ? '' : (company.employeeId ?? '');
  const form = useZodForm(leaveFormSchema, {
    id: useNewRecordId(),
    type: 'vacation',
    startDate: date,
    endDate: date,
    note: '',
    sickLeaveKind: 'illness',
    certificateFolio: '',
    isApproved: true,
    ...draft,
    employeeId: employee?.id ?? defaultEmployeeId,
    file: draft?.file ?? null,
  });
  const [employeeId, type, isApprovalOn] = useWatch({
    control: form.control,
    name: ['employeeId', 'type', 'isApproved'],
  });
  const canApprove = canDecideLeave(company, employeeId);
  const isApproved = canApprove && isApprovalOn;

  async function saveLeave({ file, ...values }: LeaveFormValues): Promise<void> {
    const leave = await requestLeave.mutateAsync({ ...values, isApproved });
    if (file && leave.type === 'sick') startUpload({ ...leave, entity: 'leaves' }, file);
    showMessage(t(leave.status === 'approved' ? 'leaves.form.approved' : 'leaves.form.sent'));
  }

  return (
    <FormScreen
      title={t(employeeId === company.employeeId ? 'leaves.request' : 'leaves.record')}
      subtitle={employee?.name}
      form={form}
      submitLabel={t(isApproved ? 'leaves.form.saveAndApprove' : 'leaves.form.send')}
      isReadOnly={!useHasAccess(leaveRequestRule)}
      onSubmit={saveLeave}
    >
      {!employee && canChooseEmployee && (
        <Section>
          <RecordField
            form={form}
            name="employeeId"
            label={t('leaves.form.employee')}
            Sheet={EmployeeSheet}
          />
        </Section>
      )}
      <LeavePeriodFields form={form} />
      {/* Once saved, the preview would report an overlap with this same leave. */}
      {!requestLeave.isSuccess && <LeavePreviewSection form={form} />}
      {type === 'sick' && <CertificateFields form={form} employee={employee} />}
      <Section>
        <TextField form={form} name="note" kind="note" label={t('leaves.form.note')} />
        {canApprove && (
          <SwitchField form={form} name="isApproved" label={t('leaves.form.approveNow')} />
        )}
      </Section>
    </FormScreen>
  );
}
