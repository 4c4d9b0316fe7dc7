import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../../ui/Button';
import { getVisibleData } from '../../../ui/query/QueryView';
import { spacing } from '../../../ui/theme';
import { usePeriodPayment } from './queries';
import { RequestPaymentButton } from './RequestPaymentButton';
import { useOpenBankFile } from './useOpenBankFile';

interface ApprovedPeriodActionsProps {
  periodId: string;
  closeAction: ButtonProps;
}

/** The next step is "Request payment", then the bank file, and Close once the period is paid. */
export function ApprovedPeriodActions({
  periodId,
  closeAction,
}: ApprovedPeriodActionsProps): ReactNode {
  const { t } = useTranslation();
  const openBankFile = useOpenBankFile(periodId);
  const payment = getVisibleData(usePeriodPayment(periodId));
  const isPaid = payment?.status === 'paid';
  return (
    <View style={styles.row}>
      <View style={styles.cell}>
        <Button {...closeAction} variant={isPaid ? 'filled' : 'tonal'} />
      </View>
      {payment && !isPaid && (
        <View style={styles.cell}>
          {payment.status === 'unrequested' ? (
            <RequestPaymentButton periodId={periodId} payment={payment} />
          ) : (
            <Button
              label={t('payrollPayments.dispersal.title')}
              onPress={() => openBankFile(payment)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
});
