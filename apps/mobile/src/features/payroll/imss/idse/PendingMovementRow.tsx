import { useNavigation } from '@react-navigation/native';
import type { PendingMovement } from '@workforce/domain/payroll/imss/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../ui/AppText';
import { IconButton } from '../../../../ui/IconButton';
import { SelectableRow } from '../../../../ui/selection/SelectableRow';
import type { Selection } from '../../../../ui/selection/useSelection';
import { DeadlineChip } from './DeadlineChip';
import { useMovementDescriber } from './useMovementDescriber';

interface PendingMovementRowProps {
  movement: PendingMovement;
  selection: Selection;
}

export function PendingMovementRow({ movement, selection }: PendingMovementRowProps): ReactNode {
  const { id, employeeId, employeeName, deadline, leftOutReason } = movement;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeMovement = useMovementDescriber();
  const isRecordAtFault = leftOutReason !== null && leftOutReason !== 'earlierMovementPending';

  return (
    <SelectableRow
      id={id}
      selection={selection}
      title={employeeName}
      subtitle={describeMovement(movement)}
      trailing={
        isRecordAtFault && (
          <IconButton
            icon="account-edit-outline"
            label={t('imss.idse.openEmployee', { name: employeeName })}
            onPress={() => navigation.navigate('Employee', { employeeId })}
          />
        )
      }
    >
      {leftOutReason && (
        <AppText variant="secondary" tone="warning">
          {t(`imss.leftOutReasons.${leftOutReason}`)}
        </AppText>
      )}
      <DeadlineChip deadline={deadline} />
    </SelectableRow>
  );
}
