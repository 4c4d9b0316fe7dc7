import { isCharge } from '@workforce/domain/treasury/statements/lineAmounts';
import { transferMatchSchema } from '@workforce/domain/treasury/statements/matchSchemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { TextField } from '../../../../ui/form/TextField';
import { useZodForm } from '../../../../ui/form/useZodForm';
import { Section } from '../../../../ui/layout/Section';
import { useHasAccess } from '../../../companies/companyContext';
import { AccountField } from '../../accounts/AccountField';
import { MissingAccountNotice } from '../../accounts/MissingAccountNotice';
import { useBankAccounts } from '../../accounts/queries';
import { createFormSchema } from '../../forms/createFormSchema';
import { LineSummary } from './LineSummary';
import { useConfirmLine } from './queries';

type TransferValues = Record<'otherAccountId' | 'otherAmount', string>;

export function LineTransferScreen({
  route,
  navigation,
}: ScreenProps<'StatementLineTransfer'>): ReactNode {
  const { line, currency } = route.params;
  const { t } = useTranslation();
  const confirmLine = useConfirmLine(line.id);
  const accounts = useBankAccounts().data;

  function findOtherCurrency(accountId: string): string | undefined {
    return accounts?.find((account) => account.id === accountId && account.currency !== currency)
      ?.currency;
  }

  const schema = createFormSchema(transferMatchSchema, (values: TransferValues) => ({
    kind: 'transfer',
    otherAmount: findOtherCurrency(values.otherAccountId) && values.otherAmount,
  }));
  const form = useZodForm(schema, { otherAccountId: '', otherAmount: '' });
  const otherCurrency = findOtherCurrency(
    useWatch({ control: form.control, name: 'otherAccountId' }),
  );

  return (
    <FormScreen
      title={t('treasury.transactions.kinds.transfer')}
      form={form}
      submitLabel={t('statements.confirm')}
      isReadOnly={!useHasAccess({ treasury: 'write' })}
      onSubmit={async (match) => {
        await confirmLine.mutateAsync(match);
        if (navigation.isFocused())
          navigation.popTo('Reconciliation', { bankAccountId: line.bankAccountId });
      }}
    >
      <LineSummary line={line} currency={currency} />
      <MissingAccountNotice requiredCount={2} />
      <Section>
        <AccountField
          form={form}
          name="otherAccountId"
          label={t(isCharge(line) ? 'treasury.targetAccount' : 'treasury.sourceAccount')}
          sourceAccountId={line.bankAccountId}
        />
        {otherCurrency && (
          <TextField
            form={form}
            name="otherAmount"
            kind="decimal"
            label={t('statements.line.otherAmount')}
            unit={otherCurrency}
          />
        )}
      </Section>
    </FormScreen>
  );
}
