import { useNavigation } from '@react-navigation/native';
import { formatLoginName } from '@workforce/domain/auth/usernames';
import type { MemberQuery } from '@workforce/domain/members/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSection } from '../../navigation/sections';
import { Avatar } from '../../ui/Avatar';
import { Row } from '../../ui/layout/Row';
import { Toolbar } from '../../ui/layout/Toolbar';
import { EmptyState, NoResults } from '../../ui/query/EmptyState';
import { PagedList } from '../../ui/query/PagedList';
import { SearchField } from '../../ui/SearchField';
import { useMembers } from './queries';
import { useRoleLabel } from './useRoleLabel';

export function MemberList({ kind }: { kind: MemberQuery['kind'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const getRoleLabel = useRoleLabel();
  const [search, setSearch] = useState('');

  // The staff always includes an owner, so only the list of employees can be empty.
  const noEmployeeAccounts = (
    <EmptyState
      icon="cellphone-check"
      title={t('members.noEmployeeAccounts')}
      message={t('members.noEmployeeAccountsHint')}
      action={{ label: t('members.openEmployees'), onPress: () => openSection('Employees') }}
    />
  );

  return (
    <>
      <Toolbar>
        <SearchField onSearch={setSearch} />
      </Toolbar>
      <PagedList
        query={useMembers(kind, search)}
        emptyState={search ? <NoResults /> : noEmployeeAccounts}
        renderRow={(member) => (
          <Row
            leading={<Avatar name={member.displayName} />}
            title={member.displayName}
            subtitle={kind === 'staff' ? getRoleLabel(member) : formatLoginName(member)}
            onPress={() => navigation.navigate('Member', { member })}
          />
        )}
      />
    </>
  );
}
