import type { BatchMovement } from '@workforce/domain/payroll/imss/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../../ui/feedback/feedbackContext';
import { Row } from '../../../../ui/layout/Row';
import { StatusChip } from '../../../../ui/StatusChip';
import { usePendingPress } from '../../../../ui/usePendingPress';
import { useSetRejection } from './queries';
import { useMovementDescriber } from './useMovementDescriber';

interface BatchMovementRowProps {
  movement: BatchMovement;
  canReject: boolean;
}

export function BatchMovementRow({ movement, canReject }: BatchMovementRowProps): ReactNode {
  const { id, employeeName, isRejected } = movement;
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const describeMovement = useMovementDescriber();
  const setRejection = useSetRejection(id);

  const { handlePress } = usePendingPress(async () => {
    const key = isRejected ? 'imss.idse.accept' : 'imss.idse.reject';
    const isConfirmed = await requestConfirmation({
      title: t(`${key}.title`),
      message: t(`${key}.message`, { name: employeeName }),
      confirmLabel: t(`${key}.confirm`),
    });
    if (isConfirmed) await setRejection.mutateAsync(!isRejected);
  });

  return (
    <Row
      title={employeeName}
      subtitle={describeMovement(movement)}
      onPress={canReject ? handlePress : undefined}
    >
      {isRejected && (
        <StatusChip tone="critical" icon="close-circle-outline" label={t('imss.idse.rejected')} />
      )}
    </Row>
  );
}
