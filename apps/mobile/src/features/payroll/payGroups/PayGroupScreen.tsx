import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { DeleteButton } from '../../../ui/DeleteButton';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { QueryView } from '../../../ui/query/QueryView';
import { SearchField } from '../../../ui/SearchField';
import { useCompany, useHasAccess } from '../../companies/companyContext';
import { PayGroupTerms } from './PayGroupTerms';
import { useDeletePayGroup, usePayGroupMembers, usePayGroups } from './queries';
import { usePayGroupFormatter } from './usePayGroupFormatter';

export function PayGroupScreen({ route, navigation }: ScreenProps<'PayGroup'>): ReactNode {
  const { payGroupId } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatName } = usePayGroupFormatter();
  const isMain = useCompany().id === payGroupId;
  const canWrite = useHasAccess({ payroll: 'write' });
  const [search, setSearch] = useState('');
  const groupsQuery = usePayGroups();
  const membersQuery = usePayGroupMembers(payGroupId, search);
  const deletePayGroup = useDeletePayGroup();
  const group = groupsQuery.data?.find(({ id }) => id === payGroupId);

  if (!group) {
    return (
      <Screen title={t('payGroups.group')}>
        <QueryView query={groupsQuery}>{() => null}</QueryView>
      </Screen>
    );
  }

  return (
    <Screen
      title={formatName(group)}
      actions={
        <>
          {!isMain && group.memberCount === 0 && (
            <DeleteButton
              label={t('payGroups.delete')}
              title={t('payGroups.deleteTitle')}
              message={t('payGroups.deleteMessage', { name: group.name })}
              isDisabled={!canWrite}
              onDelete={async () => {
                await deletePayGroup.mutateAsync(payGroupId);
                if (navigation.isFocused()) navigation.goBack();
              }}
            />
          )}
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            isDisabled={!canWrite}
            onPress={() => navigation.navigate('PayGroupForm', { group })}
          />
        </>
      }
      footer={
        groupsQuery.data?.length !== 1 && (
          <Button
            label={t('payGroups.moveHere')}
            isDisabled={!canWrite}
            onPress={() => navigation.navigate('PayGroupMove', { payGroupId })}
          />
        )
      }
    >
      <PagedList
        query={membersQuery}
        header={
          <>
            <PayGroupTerms group={group} />
            {group.memberCount > 0 && (
              <SearchField placeholder={t('payroll.lines.searchHint')} onSearch={setSearch} />
            )}
          </>
        }
        getGroup={() => ({
          key: '',
          title: search ? undefined : t('employees.count', { count: group.memberCount }),
        })}
        renderRow={({ id, name, employeeNumber, validFrom }) => (
          <Row
            title={name}
            subtitle={
              validFrom
                ? `${employeeNumber} · ${t('payGroups.since', { date: formatDate(validFrom) })}`
                : employeeNumber
            }
            onPress={() => navigation.navigate('Employee', { employeeId: id })}
          />
        )}
        emptyState={
          search ? (
            <NoResults />
          ) : (
            <EmptyState
              icon="account-group-outline"
              title={t('payGroups.emptyTitle')}
              message={t('payGroups.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
