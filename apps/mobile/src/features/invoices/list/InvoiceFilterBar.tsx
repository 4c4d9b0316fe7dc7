import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChipRow } from '../../../ui/FilterChipRow';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { SearchField } from '../../../ui/SearchField';
import type { InvoiceListFilter } from '../queries';
import { IssueDateFilter } from './IssueDateFilter';

export interface FilterProps {
  filter: InvoiceListFilter;
  onChange: (filter: InvoiceListFilter) => void;
}

/** The search and the dates. `children` is more filter chips. */
export function InvoiceFilterBar({
  filter,
  onChange,
  children,
}: FilterProps & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { issuedFrom, issuedThrough, ...filterWithoutDates } = filter;
  return (
    <Toolbar>
      <SearchField
        placeholder={t('invoices.list.searchHint')}
        initialText={filter.search}
        onSearch={(search) => onChange({ ...filter, search })}
      />
      <FilterChipRow>
        {children}
        <IssueDateFilter
          dates={{ issuedFrom, issuedThrough }}
          onChange={(dates) => onChange({ ...filterWithoutDates, ...dates })}
        />
      </FilterChipRow>
    </Toolbar>
  );
}
