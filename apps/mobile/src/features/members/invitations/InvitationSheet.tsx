import type { Invitation } from '@workforce/domain/members/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Sheet } from '../../../ui/layout/Sheet';
import { useCreateInvitation, useRevokeInvitation } from '../queries';
import { InvitationStatusChip } from './InvitationStatusChip';

interface InvitationSheetProps {
  invitation: Invitation;
  onClose: () => void;
}

/** Resends or revokes one invitation. */
export function InvitationSheet({ invitation, onClose }: InvitationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const newInvitationId = useNewRecordId();
  const createInvitation = useCreateInvitation();
  const revokeInvitation = useRevokeInvitation();

  async function resendInvitation(): Promise<void> {
    await createInvitation.mutateAsync({ ...invitation, id: newInvitationId });
    showMessage(t('members.invitations.sent', { email: invitation.email }));
    onClose();
  }

  return (
    <Sheet title={t('members.invitations.invitation')} onClose={onClose}>
      <ScrollContent>
        <Section footnote={t('members.invitations.hint')}>
          <Row icon="email-outline" title={invitation.email}>
            <InvitationStatusChip invitation={invitation} />
          </Row>
        </Section>
        <Button
          label={t('members.invitations.resend')}
          requiresConnection
          onPress={resendInvitation}
        />
        <Button
          variant="tonal"
          isDestructive
          requiresConnection
          label={t('members.invitations.revoke')}
          onPress={() => revokeInvitation.mutateAsync(invitation.id).then(onClose)}
        />
      </ScrollContent>
    </Sheet>
  );
}
