import { useNavigation } from '@react-navigation/native';
import { suggestNextContract } from '@workforce/domain/employees/contracts/renewal';
import type { EmployeeProfile } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { useToday } from '../../companies/useToday';
import { TabFooter } from '../documents/TabFooter';
import { useDocumentAccess } from '../documents/useDocumentAccess';
import { ContractList } from './ContractList';
import { useContracts } from './queries';

export function ContractsTab({ employee }: { employee: EmployeeProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { canWrite } = useDocumentAccess();
  const latestContract = useContracts(employee.id).data?.[0];

  function openForm(): void {
    const terms = suggestNextContract(latestContract, employee.hireDate, today);
    navigation.navigate('NewContract', { employeeId: employee.id, terms });
  }

  return (
    <>
      <ContractList employeeId={employee.id} emptyMessage={t('contracts.emptyMessage')} />
      <TabFooter>
        <Button
          icon="plus"
          label={t('contracts.add')}
          isDisabled={!canWrite}
          requiresConnection
          onPress={openForm}
        />
      </TabFooter>
    </>
  );
}
