import type { DirectoryEntry } from '@workforce/domain/employees/directorySchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, NoResults } from '../../../../ui/query/EmptyState';
import { RecordSheet, type RecordChoiceProps } from '../../../../ui/query/RecordSheet';
import { useEmployees } from '../../../employees/queries';

export function EmployeeSheet(props: RecordChoiceProps<DirectoryEntry>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <RecordSheet
      {...props}
      title={t('leaves.form.employee')}
      query={useEmployees({ search, status: 'notTerminated' })}
      emptyState={
        search ? (
          <NoResults />
        ) : (
          <EmptyState icon="account-group-outline" title={t('employees.emptyTitle')} />
        )
      }
      getSubtitle={({ employeeNumber, projectName }) =>
        [employeeNumber, projectName].filter(Boolean).join(' · ')
      }
      onSearch={setSearch}
    />
  );
}
