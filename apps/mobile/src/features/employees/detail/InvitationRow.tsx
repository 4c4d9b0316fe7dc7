import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Row } from '../../../ui/layout/Row';
import { InvitationSheet } from '../../members/invitations/InvitationSheet';
import { InvitationStatusChip } from '../../members/invitations/InvitationStatusChip';
import { useInvitations } from '../../members/queries';

/** The employee's pending or expired invitation, if any. A new one replaces it. */
export function InvitationRow({ employeeId }: { employeeId: string }): ReactNode {
  const { t } = useTranslation();
  const invitation = useInvitations(employeeId).data?.[0];
  const [openInvitationId, setOpenInvitationId] = useState<string>();
  if (!invitation) return null;

  return (
    <>
      <Divider leftInset />
      <Row
        title={t('members.invitations.invitation')}
        subtitle={invitation.email}
        onPress={() => setOpenInvitationId(invitation.id)}
      >
        <InvitationStatusChip invitation={invitation} />
      </Row>
      {openInvitationId === invitation.id && (
        <InvitationSheet invitation={invitation} onClose={() => setOpenInvitationId(undefined)} />
      )}
    </>
  );
}
