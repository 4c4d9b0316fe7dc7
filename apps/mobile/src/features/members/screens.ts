import type { Company } from '@workforce/domain/companies/schemas';
import type { EmployeeProfile } from '@workforce/domain/employees/schemas';
import type { IssuedActivationCode } from '@workforce/domain/members/activationCodeSchemas';
import type { Member } from '@workforce/domain/members/schemas';
import { ActivationCodeScreen } from './activationCodes/ActivationCodeScreen';
import { ActivationSheetScreen } from './activationCodes/ActivationSheetScreen';
import { InvitationFormScreen } from './invitations/InvitationFormScreen';
import { MemberAccessScreen } from './MemberAccessScreen';
import { MemberScreen } from './MemberScreen';
import { MembersScreen } from './MembersScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    Members: undefined;
    Member: { member: Member };
    MemberAccess: { company: Company; member: Member };
    InvitationForm: { company: Company; email?: string };
    ActivationCode: { employee: EmployeeProfile; activationCode: IssuedActivationCode };
    ActivationSheet: undefined;
  }
}

export const memberScreens = {
  Members: MembersScreen,
  Member: MemberScreen,
  MemberAccess: MemberAccessScreen,
  InvitationForm: InvitationFormScreen,
  ActivationCode: ActivationCodeScreen,
  ActivationSheet: ActivationSheetScreen,
};
