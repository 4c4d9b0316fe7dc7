import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../../ui/feedback/feedbackContext';
import { IconButton } from '../../../../ui/IconButton';
import { useHasAccess } from '../../../companies/companyContext';
import { EmployeeSelectionSheet } from '../../../employees/EmployeeSelectionSheet';
import { useChangeMembers } from './queries';

export function AddMembersButton({ assignmentId }: { assignmentId: string }): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess({ attendance: 'write' });
  const { showMessage } = useFeedback();
  const addMembers = useChangeMembers(assignmentId, 'add');
  // Undefined while the sheet is closed.
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const label = t('schedules.members.add');

  async function saveMembers(employeeIds: string[]): Promise<void> {
    await addMembers.mutateAsync(employeeIds);
    setSelectedIds(undefined);
    showMessage(t('schedules.members.added'));
  }

  return (
    <>
      <IconButton
        icon="account-plus-outline"
        label={label}
        isDisabled={!canWrite}
        onPress={() => setSelectedIds([])}
      />
      {selectedIds && (
        <EmployeeSelectionSheet
          title={label}
          selectedIds={selectedIds}
          action={{
            label: t('common.save'),
            isDisabled: selectedIds.length === 0,
            requiresConnection: true,
            onPress: () => saveMembers(selectedIds),
          }}
          onChange={setSelectedIds}
          onClose={() => setSelectedIds(undefined)}
        />
      )}
    </>
  );
}
