import { SYSTEM_USER_ID, type AuditUser } from '@workforce/domain/audit/schemas';
import { getLocalDate } from '@workforce/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Sheet } from '../../../ui/layout/Sheet';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import type { NamedRecord, RecordChoiceProps } from '../../../ui/query/RecordSheet';
import { SearchField } from '../../../ui/SearchField';
import { useCompany } from '../../companies/companyContext';
import { useAuditUsers } from '../queries';

/** Not a `RecordSheet`: the system is a second fixed option, and a deleted account has no name. */
export function UserSheet({
  selectedId,
  onSelect,
  onClose,
}: RecordChoiceProps<NamedRecord>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { timeZone } = useCompany();
  const [search, setSearch] = useState('');

  function renderOption(user: NamedRecord | null, subtitle?: string): ReactNode {
    return (
      <Row
        title={user?.name ?? t('audit.users.all')}
        subtitle={subtitle}
        selection={{ role: 'radio', isSelected: user?.id === selectedId }}
        onPress={() => {
          onSelect(user);
          onClose();
        }}
      />
    );
  }

  function renderUser({ id, name, removedAt }: AuditUser): ReactNode {
    const user = { id, name: name ?? t('audit.deletedAccount') };
    if (!removedAt) return renderOption(user);
    const date = formatDate(getLocalDate(new Date(removedAt), timeZone));
    return renderOption(user, t('audit.users.removed', { date }));
  }

  return (
    <Sheet title={t('audit.users.label')} isFullHeight onClose={onClose}>
      <Toolbar>
        <SearchField onSearch={setSearch} />
      </Toolbar>
      <PagedList
        query={useAuditUsers(search)}
        header={
          !search && (
            <Section>
              {renderOption(null)}
              {renderOption(
                { id: SYSTEM_USER_ID, name: t('audit.system') },
                t('audit.users.systemHint'),
              )}
            </Section>
          )
        }
        renderRow={renderUser}
        emptyState={<NoResults />}
      />
    </Sheet>
  );
}
