import type { MissingComplement } from '@workforce/domain/compliance/complements/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PendingIconButton } from '../../../ui/PendingIconButton';
import { StatusChip } from '../../../ui/StatusChip';
import { spacing } from '../../../ui/theme';
import { PaymentRow } from '../PaymentRow';
import { useShareReminder } from './useShareReminder';

interface UnreportedPaymentRowProps {
  payment: MissingComplement;
  isOverdue: boolean;
}

export function UnreportedPaymentRow({ payment, isOverdue }: UnreportedPaymentRowProps): ReactNode {
  const { t } = useTranslation();
  const shareReminder = useShareReminder();
  return (
    <View style={styles.row}>
      <View style={styles.payment}>
        <PaymentRow payment={payment} amount={payment.amount} currency={payment.currency}>
          {isOverdue && (
            <StatusChip
              tone="critical"
              icon="alert-circle-outline"
              label={t('compliance.complements.overdue')}
            />
          )}
        </PaymentRow>
      </View>
      {payment.direction === 'received' && (
        <View key={payment.id} style={styles.action}>
          <PendingIconButton
            icon="send-outline"
            label={t('compliance.complements.remind', { name: payment.counterpartyName })}
            onPress={() => shareReminder(payment)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  payment: { flex: 1 },
  action: { marginLeft: -spacing.md, marginRight: spacing.xs },
});
