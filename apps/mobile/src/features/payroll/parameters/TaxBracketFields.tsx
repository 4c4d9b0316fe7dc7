import type {
  NewTableEntry,
  newTableEntrySchema,
} from '@workforce/domain/payroll/parameters/schemas';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { useFormatter } from '../../../i18n/useFormatter';
import { TextField } from '../../../ui/form/TextField';
import { Section } from '../../../ui/layout/Section';

interface TaxBracketFieldsProps {
  form: UseFormReturn<z.input<typeof newTableEntrySchema>, unknown, NewTableEntry>;
  index: number;
  isLast: boolean;
  /** Set if the typed fixed fee does not follow from the rows before it. */
  expectedFee: string | undefined;
}

/** One row of a tax table, with SAT's four columns. */
export function TaxBracketFields(props: TaxBracketFieldsProps): ReactNode {
  const { form, index, isLast, expectedFee } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const path = `value.${index}` as const;
  const fieldProps = { form, kind: 'decimal' } as const;

  return (
    <Section title={t('payrollParameters.table.row', { number: index + 1 })}>
      <View style={styles.pair}>
        <View style={styles.field}>
          <TextField
            {...fieldProps}
            name={`${path}.lowerLimit`}
            label={t('payrollParameters.lowerLimit')}
          />
        </View>
        <View style={styles.field}>
          <TextField
            {...fieldProps}
            name={`${path}.upperLimit`}
            isNullable
            label={t('payrollParameters.upperLimit')}
            hint={isLast ? t('payrollParameters.table.lastRowHint') : undefined}
          />
        </View>
      </View>
      <View style={styles.pair}>
        <View style={styles.field}>
          <TextField
            {...fieldProps}
            name={`${path}.fixedFee`}
            label={t('payrollParameters.fixedFee')}
            warning={
              expectedFee &&
              t('payrollParameters.table.unexpectedFee', { amount: formatMoney(expectedFee) })
            }
          />
        </View>
        <View style={styles.field}>
          <TextField
            {...fieldProps}
            name={`${path}.ratePercent`}
            unit="%"
            label={t('payrollParameters.rate')}
          />
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row' }, field: { flex: 1 } });
