import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../../ui/Button';
import { getVisibleData } from '../../../ui/query/QueryView';
import { spacing } from '../../../ui/theme';
import { usePeriodPayment } from './queries';
import { RequestPaymentButton } from './RequestPaymentButton';

interface ApprovedPeriodActionsProps {
  periodId: string;
  closeAction: ButtonProps;
}

/** "Request payment" is the next step while anything is unrequested, and Close afterwards. */
export function ApprovedPeriodActions({
  periodId,
  closeAction,
}: ApprovedPeriodActionsProps): ReactNode {
  const payment = getVisibleData(usePeriodPayment(periodId));
  const isRequested = payment !== undefined && payment.status !== 'unrequested';
  return (
    <View style={styles.row}>
      <View style={styles.cell}>
        <Button {...closeAction} variant={isRequested ? 'filled' : 'tonal'} />
      </View>
      {payment && !isRequested && (
        <View style={styles.cell}>
          <RequestPaymentButton periodId={periodId} payment={payment} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
});
