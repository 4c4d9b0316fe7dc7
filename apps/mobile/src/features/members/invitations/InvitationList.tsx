import type { Invitation } from '@workforce/domain/members/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { useInvitations } from '../queries';
import { useRoleLabel } from '../useRoleLabel';
import { InvitationSheet } from './InvitationSheet';
import { InvitationStatusChip } from './InvitationStatusChip';

export function InvitationList({ onInvite }: { onInvite: () => void }): ReactNode {
  const { t } = useTranslation();
  const getRoleLabel = useRoleLabel();
  const [openInvitation, setOpenInvitation] = useState<Invitation>();
  return (
    <>
      <PagedList
        query={useInvitations()}
        emptyState={
          <EmptyState
            icon="email-outline"
            title={t('members.invitations.emptyTitle')}
            action={{ label: t('members.invitations.add'), onPress: onInvite }}
          />
        }
        renderRow={(invitation) => (
          <Row
            title={invitation.email}
            subtitle={getRoleLabel(invitation)}
            onPress={() => setOpenInvitation(invitation)}
          >
            <InvitationStatusChip invitation={invitation} />
          </Row>
        )}
      />
      {openInvitation && (
        <InvitationSheet invitation={openInvitation} onClose={() => setOpenInvitation(undefined)} />
      )}
    </>
  );
}
