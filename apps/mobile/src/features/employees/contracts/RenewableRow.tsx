import type { Contract } from '@workforce/domain/employees/contracts/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, type RowProps } from '../../../ui/layout/Row';
import { spacing, TOUCH_TARGET_SIZE } from '../../../ui/theme';
import { ContractStatusChip } from './ContractStatusChip';
import { RenewButton } from './RenewButton';
import { useContractPeriod } from './useContractPeriod';

interface RenewableRowProps extends Pick<RowProps, 'title' | 'onPress'> {
  contract: Contract;
}

/** A contract's dates and status, with Renew when it is due. */
export function RenewableRow({ contract, ...rowProps }: RenewableRowProps): ReactNode {
  return (
    <>
      <Row subtitle={useContractPeriod(contract)} {...rowProps} />
      <View style={styles.status}>
        <ContractStatusChip contract={contract} />
        <RenewButton contract={contract} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: -spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
