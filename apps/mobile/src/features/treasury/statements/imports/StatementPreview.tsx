import type { BankAccount } from '@workforce/domain/treasury/accountSchemas';
import type { StatementReport } from '@workforce/domain/treasury/statements/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import { AmountGroup, AmountLine } from '../../../../ui/AmountLine';
import { AppText } from '../../../../ui/AppText';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { Notice } from '../../../../ui/Notice';
import { ExpandableSection } from '../../../employees/roster/ExpandableSection';
import { IssueSection } from '../../../employees/roster/IssueSection';
import { RowAmountLine } from '../../RowAmountLine';
import { TransactionAmount } from '../../transactions/TransactionAmount';

const SKIPPED_COUNT_NAMES = ['duplicateCount', 'beforeOpeningCount', 'zeroAmountCount'] as const;

interface StatementPreviewProps {
  report: StatementReport;
  bankAccount: BankAccount;
}

/** A file's errors, or what importing it would add. */
export function StatementPreview({
  report,
  bankAccount: { currency, openingDate },
}: StatementPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatter();
  const { startDate, endDate, closingBalance, newCount, errorCount } = report;

  if (errorCount > 0) {
    return (
      <>
        <Notice
          tone="critical"
          message={t('statements.imports.hasErrors', { count: errorCount })}
        />
        <IssueSection
          title={t('roster.errorsTitle')}
          tone="critical"
          issues={report.errors}
          totalCount={errorCount}
        />
      </>
    );
  }

  const skippedMessages = SKIPPED_COUNT_NAMES.filter((name) => report[name] > 0).map((name) =>
    t(`statements.imports.${name}`, { count: report[name], date: formatDate(openingDate) }),
  );
  return (
    <>
      <Section title={startDate && endDate ? formatDateRange(startDate, endDate) : undefined}>
        <AmountGroup>
          <AppText variant="title">{t('statements.imports.newCount', { count: newCount })}</AppText>
          <AmountLine
            variant="secondary"
            label={t('statements.imports.deposits')}
            amount={report.depositTotal}
            currency={currency}
          />
          <AmountLine
            variant="secondary"
            label={t('statements.imports.charges')}
            amount={report.chargeTotal}
            currency={currency}
          />
          {closingBalance && (
            <AmountLine
              variant="secondary"
              label={t('statements.imports.closingBalance')}
              amount={closingBalance}
              currency={currency}
            />
          )}
        </AmountGroup>
      </Section>
      {skippedMessages.length > 0 && <Notice tone="info" message={skippedMessages.join('\n')} />}
      <IssueSection
        title={t('roster.warningsTitle')}
        tone="warning"
        issues={report.warnings}
        totalCount={report.warningCount}
      />
      <ExpandableSection title={t('statements.imports.newLines')} totalCount={newCount}>
        {report.newLines.map((line) => (
          <Row key={line.rowNumber} title={line.description}>
            <RowAmountLine
              amount={
                <TransactionAmount
                  transaction={{ amount: line.amount, currency }}
                  variant="strong"
                />
              }
            >
              <AppText variant="secondary">{formatDate(line.date)}</AppText>
            </RowAmountLine>
          </Row>
        ))}
      </ExpandableSection>
    </>
  );
}
