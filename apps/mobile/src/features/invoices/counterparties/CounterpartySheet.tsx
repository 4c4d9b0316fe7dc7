import type { Counterparty } from '@workforce/domain/invoices/counterparties/schemas';
import type { InvoiceDirection } from '@workforce/domain/invoices/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { RecordSheet, type RecordChoiceProps } from '../../../ui/query/RecordSheet';
import { useCounterparties } from './queries';

export function CounterpartySheet({
  direction,
  ...choiceProps
}: RecordChoiceProps<Counterparty> & { direction: InvoiceDirection }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <RecordSheet
      {...choiceProps}
      title={t(`invoices.counterparties.${direction}.plural`)}
      query={useCounterparties({ direction, search })}
      emptyState={
        search ? (
          <NoResults />
        ) : (
          <EmptyState icon="domain" title={t(`invoices.counterparties.${direction}.emptyTitle`)} />
        )
      }
      getSubtitle={({ rfc }) => rfc}
      onSearch={setSearch}
    />
  );
}
