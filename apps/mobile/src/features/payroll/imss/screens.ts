import type { VariableWage } from '@workforce/domain/employees/sbcSchemas';
import type { ImssProfile } from '@workforce/domain/payroll/imss/profileSchemas';
import type {
  ImssSettings,
  MovementGroupKey,
  SuaRequest,
} from '@workforce/domain/payroll/imss/schemas';
import { ImssProfileFormScreen } from './employee/ImssProfileFormScreen';
import { SuspensionFormScreen } from './employee/SuspensionFormScreen';
import { VariableWageFormScreen } from './employee/VariableWageFormScreen';
import { BatchScreen } from './idse/BatchScreen';
import { FiledBatchesScreen } from './idse/FiledBatchesScreen';
import { IdseScreen } from './idse/IdseScreen';
import { MovementsScreen } from './idse/MovementsScreen';
import { StartDateFormScreen } from './idse/StartDateFormScreen';
import { SuaFilesScreen } from './sua/SuaFilesScreen';
import { SuaScreen } from './sua/SuaScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    Idse: undefined;
    IdseBatch: { batchId: string };
    IdseFiledBatches: undefined;
    IdseMovements: MovementGroupKey;
    IdseStartDateForm: Pick<ImssSettings, 'startDate'>;
    ImssProfileForm: { employeeId: string; profile: ImssProfile };
    InfonavitSuspensionForm: { employeeId: string; date: string | null };
    Sua: undefined;
    SuaFiles: { request: SuaRequest; registrationNumber: string };
    /** Without `dailyAmount`, the bimester is the one to suggest. */
    VariableWageForm: { employeeId: string; bimesterStart: string } & Partial<VariableWage>;
  }
}

export const imssScreens = {
  Idse: IdseScreen,
  IdseBatch: BatchScreen,
  IdseFiledBatches: FiledBatchesScreen,
  IdseMovements: MovementsScreen,
  IdseStartDateForm: StartDateFormScreen,
  ImssProfileForm: ImssProfileFormScreen,
  InfonavitSuspensionForm: SuspensionFormScreen,
  Sua: SuaScreen,
  SuaFiles: SuaFilesScreen,
  VariableWageForm: VariableWageFormScreen,
};
