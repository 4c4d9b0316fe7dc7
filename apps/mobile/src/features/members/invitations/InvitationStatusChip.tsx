import type { Invitation } from '@workforce/domain/members/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../ui/StatusChip';

export function InvitationStatusChip({
  invitation,
}: {
  invitation: Pick<Invitation, 'isExpired'>;
}): ReactNode {
  const { t } = useTranslation();
  return invitation.isExpired ? (
    <StatusChip tone="warning" icon="timer-off-outline" label={t('members.invitations.expired')} />
  ) : (
    <StatusChip tone="info" icon="timer-sand" label={t('members.invitations.pending')} />
  );
}
