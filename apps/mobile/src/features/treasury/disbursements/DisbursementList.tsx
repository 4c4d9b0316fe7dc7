import { useNavigation } from '@react-navigation/native';
import {
  disbursementStatusSchema,
  type DisbursementStatus,
} from '@workforce/domain/treasury/disbursementSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../ui/FilterChip';
import { OptionSheet } from '../../../ui/form/OptionSheet';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { useCompany, useHasAccess } from '../../companies/companyContext';
import { FilterBar } from '../FilterBar';
import { DisbursementRow } from './DisbursementRow';
import { DisbursementStatusChip } from './DisbursementStatusChip';
import { useDisbursements } from './queries';

const statusOptions = ['all', ...disbursementStatusSchema.options] as const;

export function DisbursementList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const canWrite = useHasAccess({ treasury: 'write' });
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<DisbursementStatus>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <FilterBar placeholder={t('treasury.disbursements.payee')} onSearch={setSearch}>
        <FilterChip
          label={t('treasury.disbursements.status')}
          valueLabel={status && t(`treasury.disbursements.statuses.${status}`)}
          onPress={() => setIsSheetOpen(true)}
        />
      </FilterBar>
      <PagedList
        key={status}
        query={useDisbursements({ search, status })}
        renderRow={(disbursement) => (
          <DisbursementRow
            disbursement={disbursement}
            timeZone={timeZone}
            onPress={() => navigation.navigate('Disbursement', { disbursementId: disbursement.id })}
          >
            <DisbursementStatusChip disbursement={disbursement} />
          </DisbursementRow>
        )}
        emptyState={
          search || status ? (
            <NoResults />
          ) : (
            <EmptyState
              icon="cash-fast"
              title={t('treasury.disbursements.emptyTitle')}
              message={t('treasury.disbursements.emptyMessage')}
              action={{
                label: t('treasury.operations.disbursement.option'),
                isDisabled: !canWrite,
                onPress: () => navigation.navigate('DisbursementForm', {}),
              }}
            />
          )
        }
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('treasury.disbursements.status')}
          options={statusOptions.map((value) => ({
            value,
            label: t(`treasury.disbursements.statuses.${value}`),
          }))}
          value={status ?? 'all'}
          onSelect={(value) => setStatus(value === 'all' ? undefined : value)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
