import type { StatementImport } from '@workforce/domain/treasury/statements/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import { AppText } from '../../../../ui/AppText';
import { DestructiveButton } from '../../../../ui/DestructiveButton';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { PagedList } from '../../../../ui/query/PagedList';
import { useCompany, useHasAccess } from '../../../companies/companyContext';
import { useStatementImports, useUndoImport } from './queries';

function ImportRow({ statementImport }: { statementImport: StatementImport }): ReactNode {
  const { id, startDate, endDate, lineCount, matchedCount, authorName, createdAt } =
    statementImport;
  const { t } = useTranslation();
  const { formatDateRange, formatDateTime } = useFormatter();
  const { timeZone } = useCompany();
  const canWrite = useHasAccess({ treasury: 'write' });
  const undoImport = useUndoImport();
  const period = formatDateRange(startDate, endDate);

  return (
    <Row
      title={period}
      subtitle={t('statements.imports.progress', { matchedCount, lineCount })}
      trailing={
        matchedCount === 0 && (
          <DestructiveButton
            key={id}
            label={t('statements.undo.label')}
            title={t('statements.imports.undoTitle')}
            message={t('statements.imports.undoMessage', { count: lineCount, period })}
            isDisabled={!canWrite}
            onConfirm={() => undoImport.mutateAsync(id)}
          />
        )
      }
    >
      <AppText variant="caption">
        {[authorName, formatDateTime(createdAt, timeZone)].filter(Boolean).join(' · ')}
      </AppText>
    </Row>
  );
}

/** Which file to choose, and the account's earlier imports. */
export function ImportHistory({ bankAccountId }: { bankAccountId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useStatementImports(bankAccountId)}
      header={
        <Section footnote={t('statements.imports.footnote')}>
          <Row
            icon="bank-outline"
            title={t('statements.imports.banks')}
            subtitle={t('statements.imports.instructions')}
          />
        </Section>
      }
      getGroup={() => ({ key: '', title: t('statements.imports.history') })}
      renderRow={(statementImport) => <ImportRow statementImport={statementImport} />}
      emptyState={null}
    />
  );
}
