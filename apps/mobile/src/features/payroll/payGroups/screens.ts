import type { PayGroup } from '@workforce/domain/payroll/payGroups/schemas';
import type { NamedRecord } from '../../../ui/query/RecordSheet';
import { PayGroupFormScreen } from './PayGroupFormScreen';
import { PayGroupMoveScreen } from './PayGroupMoveScreen';
import { PayGroupScreen } from './PayGroupScreen';
import { PayGroupsScreen } from './PayGroupsScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    PayGroup: { payGroupId: string };
    PayGroupForm: { group?: PayGroup };
    PayGroupMove: { payGroupId: string; employee?: NamedRecord };
    PayGroups: undefined;
  }
}

export const payGroupScreens = {
  PayGroup: PayGroupScreen,
  PayGroupForm: PayGroupFormScreen,
  PayGroupMove: PayGroupMoveScreen,
  PayGroups: PayGroupsScreen,
};
