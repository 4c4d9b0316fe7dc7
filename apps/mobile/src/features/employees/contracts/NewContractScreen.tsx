import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import type { ScreenProps } from '../../../navigation/screenParams';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { FileField } from '../../files/picking/FileField';
import { useStartUpload } from '../../files/uploadContext';
import { useDocumentAccess } from '../documents/useDocumentAccess';
import { useEmployee } from '../queries';
import { contractFormSchema, type ContractFormValues } from './contractForm';
import { ContractTermFields } from './ContractTermFields';
import { useCreateContract } from './queries';

export function NewContractScreen({ route }: ScreenProps<'NewContract'>): ReactNode {
  const { employeeId, terms: initialTerms, file: initialFile = null } = route.params;
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const { canWrite } = useDocumentAccess();
  const id = useNewRecordId();
  const employee = useEmployee(employeeId).data;
  const createContract = useCreateContract(employeeId);
  const startUpload = useStartUpload();
  const form = useZodForm(contractFormSchema, { ...initialTerms, file: initialFile });
  const [kind, start, end] = useWatch({ control: form.control, name: ['kind', 'start', 'end'] });

  async function saveContract({ file, ...terms }: ContractFormValues): Promise<void> {
    const contract = await createContract.mutateAsync({ ...terms, id });
    if (file) startUpload({ ...contract, entity: 'contracts' }, file);
    showMessage(t('contracts.saved'));
  }

  return (
    <FormScreen
      title={t('contracts.new')}
      subtitle={employee?.name}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={saveContract}
    >
      <ContractTermFields form={form} canEndIndefinite={false} />
      <Section>
        <FileField
          form={form}
          name="file"
          label={t('contracts.file')}
          hint={t('contracts.fileHint')}
          purpose={{ kind: 'newContract', employeeId, terms: { kind, start, end } }}
        />
      </Section>
    </FormScreen>
  );
}
