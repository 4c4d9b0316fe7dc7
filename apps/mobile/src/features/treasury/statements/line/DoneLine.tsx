import { useNavigation } from '@react-navigation/native';
import { getUnsignedAmount } from '@workforce/domain/treasury/statements/lineAmounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import { Button } from '../../../../ui/Button';
import { useFeedback } from '../../../../ui/feedback/feedbackContext';
import { Row } from '../../../../ui/layout/Row';
import { Screen } from '../../../../ui/layout/Screen';
import { ScrollContent } from '../../../../ui/layout/ScrollContent';
import { Section } from '../../../../ui/layout/Section';
import { Notice } from '../../../../ui/Notice';
import { useHasAccess } from '../../../companies/companyContext';
import type { LineProps } from './lineProps';
import { LineSummary } from './LineSummary';
import { useLineAction } from './queries';

export function DoneLine({ line, currency }: LineProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { requestConfirmation } = useFeedback();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ treasury: 'write' });
  const lineAction = useLineAction(line.id);
  const { transaction, undoReversesTransaction } = line;
  const undoEffect = t(`statements.undo.${undoReversesTransaction ? 'reverses' : 'keeps'}`, {
    amount: formatMoney(getUnsignedAmount(line), currency),
  });

  async function undoLine(): Promise<void> {
    const confirmation = {
      title: t('statements.undo.title'),
      message: undoEffect,
      confirmLabel: t('statements.undo.label'),
      isDestructive: true,
    };
    if (undoReversesTransaction && !(await requestConfirmation(confirmation))) return;
    await lineAction.mutateAsync('undo');
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t('statements.line.title')}
      footer={
        <Button
          variant="tonal"
          icon="undo"
          label={t('statements.undo.label')}
          isDisabled={!canWrite}
          requiresConnection
          onPress={undoLine}
        />
      }
    >
      <ScrollContent>
        <LineSummary line={line} currency={currency} />
        {transaction ? (
          <Section title={t('statements.line.matchedWith')} footnote={undoEffect}>
            <Row
              title={t(`treasury.transactions.kinds.${transaction.kind}`)}
              subtitle={[transaction.counterpartyName, formatDate(transaction.date)]
                .filter(Boolean)
                .join(' · ')}
              onPress={() =>
                navigation.navigate('BankTransaction', { transactionId: transaction.id })
              }
            />
          </Section>
        ) : (
          <Notice tone="neutral" message={t('statements.line.ignored')} />
        )}
      </ScrollContent>
    </Screen>
  );
}
