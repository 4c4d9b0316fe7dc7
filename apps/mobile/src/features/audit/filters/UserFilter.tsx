import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../ui/FilterChip';
import type { NamedRecord } from '../../../ui/query/RecordSheet';
import { UserSheet } from './UserSheet';

interface UserFilterProps {
  user: NamedRecord | null;
  onChange: (user: NamedRecord | null) => void;
}

export function UserFilter({ user, onChange }: UserFilterProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        label={t('audit.users.label')}
        valueLabel={user?.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <UserSheet selectedId={user?.id} onSelect={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
