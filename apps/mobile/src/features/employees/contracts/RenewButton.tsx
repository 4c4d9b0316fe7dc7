import { useNavigation } from '@react-navigation/native';
import { suggestRenewal } from '@workforce/domain/employees/contracts/renewal';
import type { Contract } from '@workforce/domain/employees/contracts/schemas';
import { getContractStatus } from '@workforce/domain/employees/contracts/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { useToday } from '../../companies/useToday';
import { useDocumentAccess } from '../documents/useDocumentAccess';

/** Empty unless the contract needs a renewal. */
export function RenewButton({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showsWriteButtons, canWrite } = useDocumentAccess();
  const status = getContractStatus(contract, useToday());
  const { employeeId, end } = contract;
  if (!showsWriteButtons || !end || (status !== 'ending' && status !== 'expired')) return null;

  return (
    <Button
      variant="text"
      label={t('contracts.renew')}
      isDisabled={!canWrite}
      onPress={() =>
        navigation.navigate('NewContract', {
          employeeId,
          terms: suggestRenewal({ ...contract, end }),
        })
      }
    />
  );
}
