import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeFilter } from '../../../ui/DateRangeFilter';
import { useToday } from '../../companies/useToday';
import { AccountFilter } from '../accounts/AccountFilter';
import { FilterBar } from '../FilterBar';
import type { TransactionFilter } from './queries';

/** The server searches `1160.00`, which a row shows as `$1,160.00`. */
function removeAmountFormatting(search: string): string {
  return search.replace(/\$|,(?=\d{3})/g, '');
}

interface TransactionFilterBarProps {
  filter: TransactionFilter;
  hasAccountFilter?: boolean;
  onChange: (filter: TransactionFilter) => void;
}

export function TransactionFilterBar(props: TransactionFilterBarProps): ReactNode {
  const { filter, hasAccountFilter = false, onChange } = props;
  const { t } = useTranslation();
  const today = useToday();
  const { startDate, endDate = today, ...filterWithoutDates } = filter;
  return (
    <FilterBar
      placeholder={t('treasury.transactions.search')}
      onSearch={(search) => onChange({ ...filter, search: removeAmountFormatting(search) })}
    >
      {hasAccountFilter && (
        <AccountFilter
          accountId={filter.bankAccountId}
          onChange={(bankAccountId) => onChange({ ...filter, bankAccountId })}
        />
      )}
      <DateRangeFilter
        today={today}
        range={startDate ? { startDate, endDate } : undefined}
        onChange={(range) => onChange({ ...filterWithoutDates, ...range })}
      />
    </FilterBar>
  );
}
