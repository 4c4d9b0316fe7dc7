import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { getChangedFields } from '../../../ui/form/getChangedFields';
import { useZodForm } from '../../../ui/form/useZodForm';
import { useDocumentAccess } from '../documents/useDocumentAccess';
import { contractFormSchema, type ContractFormValues } from './contractForm';
import { ContractTermFields } from './ContractTermFields';
import { useUpdateContract } from './queries';

export function EditContractScreen({ route }: ScreenProps<'EditContract'>): ReactNode {
  const { contract } = route.params;
  const { kind, start, end } = contract;
  const { t } = useTranslation();
  const { canWrite } = useDocumentAccess();
  const updateContract = useUpdateContract(contract.id);
  const form = useZodForm(contractFormSchema, { kind, start, end, file: null });

  async function saveContract({ file, ...terms }: ContractFormValues): Promise<void> {
    await updateContract.mutateAsync(getChangedFields(contract, terms));
  }

  return (
    <FormScreen
      title={t('contracts.edit')}
      subtitle={contract.employeeName}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={saveContract}
    >
      <ContractTermFields form={form} canEndIndefinite />
    </FormScreen>
  );
}
