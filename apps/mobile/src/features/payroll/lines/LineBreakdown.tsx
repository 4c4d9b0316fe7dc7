import { paysWages } from '@workforce/domain/payroll/items/totals';
import type { PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { usePeriodTitle } from '../periods/usePeriodTitle';
import { AmountRow } from './AmountRow';
import { SbcSheet } from './explanations/SbcSheet';
import { ItemSections } from './ItemSections';
import { NetCard } from './NetCard';

const identifierNames = ['employeeName', 'employeeNumber', 'rfc', 'curp', 'nss'] as const;

interface LineBreakdownProps {
  line: PayrollLine;
  period: Pick<PayrollPeriod, 'kind' | 'start' | 'end' | 'paymentDate'>;
}

/** One employee's pay, the same for the clerk and for that employee. */
export function LineBreakdown({ line, period }: LineBreakdownProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatter();
  const formatTitle = usePeriodTitle();
  const [isSbcSheetOpen, setIsSbcSheetOpen] = useState(false);

  return (
    <>
      <NetCard line={line} caption={formatTitle(period)} />
      {Number(line.shortfall) > 0 && (
        <Notice
          tone="warning"
          message={t('payroll.lines.shortfall', { amount: formatMoney(line.shortfall) })}
        />
      )}
      <ItemSections line={line} />
      <Section title={t('payroll.lines.details')}>
        {paysWages(line) && (
          <AmountRow
            label={t('payroll.lines.sbc')}
            amount={line.sbc}
            onPress={() => setIsSbcSheetOpen(true)}
          />
        )}
        <Row title={t('payroll.periods.paymentDate')} value={formatDate(period.paymentDate)} />
        {identifierNames.map(
          (name) =>
            line[name] && <Row key={name} title={t(`payroll.lines.${name}`)} value={line[name]} />,
        )}
      </Section>
      {isSbcSheetOpen && <SbcSheet line={line} onClose={() => setIsSbcSheetOpen(false)} />}
    </>
  );
}
