import { canDecideLeave } from '@workforce/domain/attendance/leaves/rules';
import { MAX_LEAVES_PER_APPROVAL, type Leave } from '@workforce/domain/attendance/leaves/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/layout/Screen';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { SelectAllRow } from '../../../ui/selection/SelectAllRow';
import { useExplicitSelection } from '../../../ui/selection/useExplicitSelection';
import { useCompany, useHasAccess } from '../../companies/companyContext';
import { LeaveRow } from './LeaveRow';
import { useApproveLeaves, useLeaves } from './queries';

export function LeaveRequestsScreen({ navigation }: ScreenProps<'LeaveRequests'>): ReactNode {
  const { t } = useTranslation();
  const { requestConfirmation, showMessage } = useFeedback();
  const company = useCompany();
  const canApprove = useHasAccess({ attendance: 'approve' });
  const query = useLeaves({ status: 'requested', order: 'asc', limit: MAX_LEAVES_PER_APPROVAL });
  const approveLeaves = useApproveLeaves();
  const [isSelecting, setIsSelecting] = useState(false);
  const leaves = query.data ?? [];
  const selection = useExplicitSelection(
    leaves.filter(({ employeeId }) => canDecideLeave(company, employeeId)).map(({ id }) => id),
  );
  const { selectedIds } = selection;
  const count = selectedIds.length;

  function toggleSelecting(): void {
    selection.clear();
    setIsSelecting(!isSelecting);
  }

  async function approveSelection(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('leaves.requests.confirmTitle', { count }),
      message: t('leaves.requests.confirmMessage'),
      confirmLabel: t('leaves.approve'),
    });
    if (!isConfirmed) return;
    await approveLeaves.mutateAsync(selectedIds);
    toggleSelecting();
    showMessage(t('leaves.requests.approved', { count }));
  }

  function renderRow(leave: Leave): ReactNode {
    const { id, employeeId } = leave;
    const rowProps =
      isSelecting && canDecideLeave(company, employeeId)
        ? {
            selection: { role: 'checkbox', isSelected: selection.isSelected(id) } as const,
            onPress: () => selection.toggleItem(id),
          }
        : { onPress: () => navigation.navigate('Leave', { leaveId: id }) };
    return <LeaveRow leave={leave} isStatusHidden {...rowProps} />;
  }

  const footer = isSelecting ? (
    <Button
      label={t('leaves.requests.approveSelected', { count })}
      isDisabled={count === 0}
      requiresConnection
      onPress={approveSelection}
    />
  ) : (
    leaves.length > 1 && (
      <Button
        variant="tonal"
        label={t('leaves.requests.select')}
        isDisabled={!canApprove}
        onPress={toggleSelecting}
      />
    )
  );

  return (
    <Screen
      title={t('leaves.requests.title')}
      actions={
        isSelecting && (
          <IconButton icon="close" label={t('common.cancel')} onPress={toggleSelecting} />
        )
      }
      footer={footer}
    >
      <PagedList
        query={query}
        header={
          isSelecting && (
            <SelectAllRow
              selection={selection}
              subtitle={
                query.hasNextPage
                  ? t('leaves.requests.loadedOnly', { count: leaves.length })
                  : undefined
              }
            />
          )
        }
        emptyState={
          <EmptyState
            icon="check-circle-outline"
            title={t('leaves.requests.emptyTitle')}
            message={t('leaves.requests.emptyMessage')}
          />
        }
        renderRow={renderRow}
      />
    </Screen>
  );
}
