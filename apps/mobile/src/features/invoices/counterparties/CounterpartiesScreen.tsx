import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { SearchField } from '../../../ui/SearchField';
import { useHasAccess } from '../../companies/companyContext';
import { DirectionTabs } from '../DirectionTabs';
import { useCounterparties } from './queries';

export function CounterpartiesScreen({
  route,
  navigation,
}: ScreenProps<'Counterparties'>): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess({ invoices: 'write' });
  const [direction, setDirection] = useState(route.params.direction);
  const [search, setSearch] = useState('');
  const addAction = {
    label: t(`invoices.counterparties.${direction}.new`),
    isDisabled: !canWrite,
    onPress: () => navigation.navigate('CounterpartyForm', { direction }),
  };

  return (
    <Screen
      title={t('invoices.counterparties.title')}
      actions={<IconButton icon="plus" {...addAction} />}
    >
      <DirectionTabs
        value={direction}
        getLabel={(value) => t(`invoices.counterparties.${value}.plural`)}
        onChange={setDirection}
      />
      <Toolbar>
        <SearchField placeholder={t('invoices.counterparties.searchHint')} onSearch={setSearch} />
      </Toolbar>
      <PagedList
        key={direction}
        query={useCounterparties({ direction, search })}
        emptyState={
          search ? (
            <NoResults />
          ) : (
            <EmptyState
              icon="domain"
              title={t(`invoices.counterparties.${direction}.emptyTitle`)}
              message={t('invoices.counterparties.emptyMessage')}
              action={addAction}
            />
          )
        }
        renderRow={({ name, rfc, key, paymentTermDays }) => (
          <Row
            title={name}
            subtitle={`${rfc} · ${t('invoices.counterparties.termDays', { count: paymentTermDays })}`}
            onPress={() => navigation.navigate('Counterparty', { direction, counterpartyKey: key })}
          />
        )}
      />
    </Screen>
  );
}
