import { Decimal, serializeMoney } from '@workforce/domain/money';
import type { AnnualIsr } from '@workforce/domain/payroll/annualIsr/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { AmountGroup } from '../../../ui/AmountLine';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { MoneyText } from '../../../ui/MoneyText';
import { Notice } from '../../../ui/Notice';
import { QueryView } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { AnnualIsrSteps } from './AnnualIsrSteps';
import { useAnnualIsr, useSetOwnReturn } from './queries';
import { ResultChip } from './ResultChip';

function Result({ row }: { row: AnnualIsr }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { skipReason, firstUnpaidDate } = row;
  return (
    <>
      <Section>
        <AmountGroup>
          <ResultChip row={row} />
          {!skipReason && (
            <MoneyText variant="figure" amount={serializeMoney(Decimal.abs(row.balance))} />
          )}
        </AmountGroup>
      </Section>
      {firstUnpaidDate && (!skipReason || skipReason === 'incompleteYear') && (
        <Notice
          tone="warning"
          message={t('annualIsr.incompleteHint', { date: formatDate(firstUnpaidDate) })}
        />
      )}
    </>
  );
}

export function AnnualIsrEmployeeScreen({ route }: ScreenProps<'AnnualIsrEmployee'>): ReactNode {
  const { year, employeeId, name } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ payroll: 'write' });
  const setOwnReturn = useSetOwnReturn(year, employeeId);

  return (
    <Screen title={name} subtitle={`${t('annualIsr.title')} ${year}`}>
      <QueryView query={useAnnualIsr(year, employeeId)}>
        {(row) => (
          <ScrollContent>
            <Result row={row} />
            <AnnualIsrSteps row={row} />
            <Button
              variant="tonal"
              label={t(row.filesOwnReturn ? 'annualIsr.removeNotice' : 'annualIsr.addNotice')}
              isDisabled={!canWrite}
              requiresConnection
              onPress={() => setOwnReturn.mutateAsync(!row.filesOwnReturn)}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
