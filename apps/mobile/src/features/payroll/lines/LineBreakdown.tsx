import type { PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import type { PeriodDates } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AmountGroup } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { MoneyText } from '../../../ui/MoneyText';
import { Notice } from '../../../ui/Notice';
import { ItemSections } from './ItemSections';

const identifierNames = ['employeeName', 'employeeNumber', 'rfc', 'curp', 'nss'] as const;

/** One employee's pay, the same for the clerk and for that employee. */
export function LineBreakdown({
  line,
  period,
}: {
  line: PayrollLine;
  period: PeriodDates;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatDateRange } = useFormatter();

  return (
    <>
      <Section>
        <AmountGroup>
          <AppText variant="secondary">{t('payroll.lines.net')}</AppText>
          <MoneyText variant="figure" amount={line.net} />
          <AppText variant="secondary">{formatDateRange(period.start, period.end)}</AppText>
        </AmountGroup>
      </Section>
      {Number(line.shortfall) > 0 && (
        <Notice
          tone="warning"
          message={t('payroll.lines.shortfall', { amount: formatMoney(line.shortfall) })}
        />
      )}
      <ItemSections line={line} />
      <Section title={t('payroll.lines.details')}>
        {identifierNames.map(
          (name) =>
            line[name] && <Row key={name} title={t(`payroll.lines.${name}`)} value={line[name]} />,
        )}
        <Row title={t('payroll.lines.sbc')} value={formatMoney(line.sbc)} />
        <Row title={t('payroll.periods.paymentDate')} value={formatDate(period.paymentDate)} />
      </Section>
    </>
  );
}
