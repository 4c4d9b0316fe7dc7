import type { PendingActivationCode } from '@workforce/domain/members/activationCodeSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '../../../ui/DeleteButton';
import { Row } from '../../../ui/layout/Row';
import { InvitationStatusChip } from '../invitations/InvitationStatusChip';
import { useRevokeActivationCode } from './queries';
import { useExpiryLabel } from './useExpiryLabel';

interface PendingCodeRowProps {
  employeeName: string;
  pendingCode: PendingActivationCode;
}

export function PendingCodeRow({ employeeName, pendingCode }: PendingCodeRowProps): ReactNode {
  const { t } = useTranslation();
  const expiryLabel = useExpiryLabel(pendingCode.expiresAt);
  const revokeCode = useRevokeActivationCode();
  return (
    <Row
      title={t('members.activationCodes.title')}
      subtitle={pendingCode.isExpired ? undefined : expiryLabel}
      trailing={
        <DeleteButton
          label={t('members.activationCodes.revoke')}
          title={t('members.activationCodes.revokeTitle')}
          message={t('members.activationCodes.revokeMessage', { name: employeeName })}
          isDisabled={false}
          onDelete={() => revokeCode.mutateAsync(pendingCode.id)}
        />
      }
    >
      <InvitationStatusChip invitation={pendingCode} />
    </Row>
  );
}
