import type { Contract } from '@workforce/domain/employees/contracts/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { RecordStatusLine } from '../documents/RecordStatusLine';
import { ContractStatusChip } from './ContractStatusChip';
import { useContractPeriod } from './useContractPeriod';

interface ContractRowProps {
  contract: Contract;
  onPress: () => void;
}

export function ContractRow({ contract, onPress }: ContractRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row
        icon="file-sign"
        title={t(`contracts.kinds.${contract.kind}`)}
        subtitle={useContractPeriod(contract)}
        onPress={onPress}
      >
        <ContractStatusChip contract={contract} />
      </Row>
      <RecordStatusLine record={{ ...contract, entity: 'contracts' }} title={t('contracts.file')} />
    </>
  );
}
