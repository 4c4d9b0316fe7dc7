import type { Contract, ContractTerms } from '@workforce/domain/employees/contracts/schemas';
import type { LocalFile } from '../../../device/localFiles';
import { ContractScreen } from './ContractScreen';
import { EditContractScreen } from './EditContractScreen';
import { EndingContractsScreen } from './EndingContractsScreen';
import { NewContractScreen } from './NewContractScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    Contract: { contract: Contract };
    EditContract: { contract: Contract };
    EndingContracts: undefined;
    /** `terms` and `file` are the form's first values. */
    NewContract: { employeeId: string; terms: ContractTerms; file?: LocalFile };
  }
}

export const contractScreens = {
  Contract: ContractScreen,
  EditContract: EditContractScreen,
  EndingContracts: EndingContractsScreen,
  NewContract: NewContractScreen,
};
