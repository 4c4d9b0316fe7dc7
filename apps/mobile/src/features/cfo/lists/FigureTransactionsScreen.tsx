import { flows } from '@workforce/domain/cfo/listSchemas';
import { CASH_FLOW_DAY_COUNT } from '@workforce/domain/cfo/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Section } from '../../../ui/layout/Section';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { getVisibleData } from '../../../ui/query/QueryView';
import { useOpenInCompany } from '../../companies/useOpenInCompany';
import { useCfoDashboard } from '../queries';
import { FigureScreen } from './FigureScreen';
import { useFigureTransactions } from './queries';
import { RecordRow } from './RecordRow';
import { TotalRow } from './TotalRow';

/** Both flows of one `date`, or one `flow` of all the days. */
export function FigureTransactionsScreen({ route }: ScreenProps<'FigureTransactions'>): ReactNode {
  const { scope, date, flow, usdViewRate } = route.params;
  const { t } = useTranslation();
  const { formatDate, formatWeekdayDate } = useFormatter();
  const openInCompany = useOpenInCompany();
  const cashFlow = getVisibleData(useCfoDashboard(scope))?.cashFlow;
  const totals = date ? cashFlow?.days.find((day) => day.date === date) : cashFlow;
  const title = date ? formatDate(date) : t('cfo.cashFlow', { count: CASH_FLOW_DAY_COUNT });

  return (
    <FigureScreen title={title} scope={scope} usdViewRate={usdViewRate}>
      <PagedList
        query={useFigureTransactions({ ...scope, date, flow })}
        header={
          totals && (
            <Section footnote={t('cfo.flowHint')}>
              {(flow ? [flow] : flows).map((name) => (
                <TotalRow
                  key={name}
                  isMainFigure={!date}
                  title={t(`cfo.flows.${name}`)}
                  mxnAmount={totals[name]}
                />
              ))}
            </Section>
          )
        }
        getGroup={({ record }) => ({ key: record.date, title: formatWeekdayDate(record.date) })}
        emptyState={<EmptyState icon="swap-vertical" message={t('cfo.noFlow')} />}
        renderRow={({ record }) => (
          <RecordRow
            scope={scope}
            record={record}
            title={record.counterpartyName ?? t(`treasury.transactions.kinds.${record.kind}`)}
            subtitle={record.description ?? undefined}
            onPress={() =>
              openInCompany(record.companyId, 'BankTransaction', { transactionId: record.id })
            }
          />
        )}
      />
    </FigureScreen>
  );
}
