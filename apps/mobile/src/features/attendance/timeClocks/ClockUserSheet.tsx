import type { ClockUser } from '@workforce/domain/attendance/timeClocks/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoResults } from '../../../ui/query/EmptyState';
import { RecordSheet } from '../../../ui/query/RecordSheet';
import { useEmployees } from '../../employees/queries';

interface ClockUserSheetProps {
  user: ClockUser;
  /** Null removes the link. */
  onSelect: (employee: ClockUser['employee']) => void;
  onClose: () => void;
}

/** The choice of a clock user's employee. */
export function ClockUserSheet({ user, onSelect, onClose }: ClockUserSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const name = user.name ?? t('timeClocks.users.id', { clockUserId: user.clockUserId });
  return (
    <RecordSheet
      title={t('timeClocks.users.question', { name })}
      query={useEmployees({ search })}
      emptyState={<NoResults />}
      selectedId={user.employee?.id}
      nullLabel={user.status === 'linked' ? t('timeClocks.users.unlink') : undefined}
      getSubtitle={({ employeeNumber, projectName }) =>
        [employeeNumber, projectName].filter(Boolean).join(' · ')
      }
      onSearch={setSearch}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
