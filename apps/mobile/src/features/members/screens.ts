import type { Company } from '@workforce/domain/companies/schemas';
import type { Member } from '@workforce/domain/members/schemas';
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
  }
}

export const memberScreens = {
  Members: MembersScreen,
  Member: MemberScreen,
  MemberAccess: MemberAccessScreen,
  InvitationForm: InvitationFormScreen,
};
