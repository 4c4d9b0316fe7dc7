import { useNavigation } from '@react-navigation/native';
import { isCharge } from '@workforce/domain/treasury/statements/lineAmounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../ui/Button';
import { Row } from '../../../../ui/layout/Row';
import { Screen } from '../../../../ui/layout/Screen';
import { ScrollContent } from '../../../../ui/layout/ScrollContent';
import { Section } from '../../../../ui/layout/Section';
import { useHasAccess } from '../../../companies/companyContext';
import { useAcceptSuggestion } from '../useAcceptSuggestion';
import type { LineProps } from './lineProps';
import { LineSummary } from './LineSummary';
import { MatchChoice } from './MatchChoice';
import { useLineAction } from './queries';

export function PendingLine(lineProps: LineProps): ReactNode {
  const { line } = lineProps;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ treasury: 'write' });
  const acceptSuggestion = useAcceptSuggestion(lineProps);
  const lineAction = useLineAction(line.id);
  const [selection, setSelection] = useState(line.suggestion);
  const paymentKind = isCharge(line) ? 'withdrawal' : 'receipt';

  async function confirmSelection(): Promise<void> {
    if (selection && (await acceptSuggestion(selection)) && navigation.isFocused())
      navigation.goBack();
  }

  async function ignoreLine(): Promise<void> {
    await lineAction.mutateAsync('ignore');
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t('statements.line.title')}
      footer={
        selection && (
          <Button
            label={t('statements.confirm')}
            isDisabled={!canWrite}
            requiresConnection
            onPress={confirmSelection}
          />
        )
      }
    >
      <ScrollContent>
        <LineSummary {...lineProps} />
        <MatchChoice {...lineProps} selection={selection} onSelect={setSelection} />
        <Section title={t('statements.line.recordAs')}>
          <Row
            icon={isCharge(line) ? 'cash-minus' : 'cash-plus'}
            title={t(`treasury.transactions.kinds.${paymentKind}`)}
            subtitle={t(`statements.line.hints.${paymentKind}`)}
            onPress={() => navigation.navigate('StatementLinePayment', lineProps)}
          />
          <Row
            icon="bank-transfer"
            title={t('treasury.transactions.kinds.transfer')}
            subtitle={t('statements.line.hints.transfer')}
            onPress={() => navigation.navigate('StatementLineTransfer', lineProps)}
          />
        </Section>
        <Button
          variant="text"
          icon="eye-off-outline"
          label={t('statements.line.ignore')}
          isDisabled={!canWrite}
          requiresConnection
          onPress={ignoreLine}
        />
      </ScrollContent>
    </Screen>
  );
}
