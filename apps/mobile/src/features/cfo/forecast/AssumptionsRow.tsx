import type { Forecast } from '@workforce/domain/cfo/forecast/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Sheet } from '../../../ui/layout/Sheet';

const topics = ['invoices', 'disbursements', 'payroll', 'taxes', 'excluded'] as const;

export function AssumptionsRow({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('forecast.assumptions.title');

  return (
    <>
      <Row title={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ScrollContent>
            <Section>
              {topics.map((topic) => (
                <Row
                  key={topic}
                  title={t(`forecast.assumptions.${topic}.title`)}
                  subtitle={t(`forecast.assumptions.${topic}.text`)}
                />
              ))}
            </Section>
            {forecast.payrollAssumptions.map(({ assumedRates, ...payroll }) => (
              <Section
                key={`${payroll.companyId}/${payroll.periodId}`}
                title={[payroll.companyName, payroll.payGroupName].filter(Boolean).join(' · ')}
                footnote={
                  assumedRates ? t('forecast.assumptions.assumedRates', assumedRates) : undefined
                }
              >
                <Row
                  title={t('forecast.assumptions.repeatedPayroll')}
                  value={formatDateRange(payroll.start, payroll.end)}
                />
              </Section>
            ))}
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}
