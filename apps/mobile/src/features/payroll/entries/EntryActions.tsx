import { useNavigation } from '@react-navigation/native';
import type { ManualEntry } from '@workforce/domain/payroll/entries/changeRules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { DestructiveButton } from '../../../ui/DestructiveButton';
import { useHasAccess } from '../../companies/companyContext';
import { useDeleteEntry, useEndEntry, useUpdateEntry } from './queries';

/** Delete until an approved line has paid a part, then End, and Resume for an ended balance. */
function LifecycleButton({
  entry,
  isDisabled,
}: {
  entry: ManualEntry;
  isDisabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteEntry = useDeleteEntry();
  const endEntry = useEndEntry();
  const updateEntry = useUpdateEntry();
  const names = { concept: t(`payroll.concepts.${entry.concept}`), name: entry.employeeName };

  if (Number(entry.paidAmount) === 0) {
    return (
      <DestructiveButton
        label={t('payrollEntries.delete')}
        title={t('payrollEntries.deleteTitle')}
        message={t('payrollEntries.deleteMessage', names)}
        isDisabled={isDisabled}
        onConfirm={async () => {
          await deleteEntry.mutateAsync(entry.id);
          if (navigation.isFocused()) navigation.goBack();
        }}
      />
    );
  }
  if (entry.state === 'active') {
    return (
      <DestructiveButton
        label={t('payrollEntries.end')}
        title={t('payrollEntries.endTitle')}
        message={t('payrollEntries.endMessage', names)}
        isDisabled={isDisabled}
        onConfirm={() => endEntry.mutateAsync(entry.id)}
      />
    );
  }
  return (
    entry.state === 'ended' &&
    entry.balance !== null && (
      <Button
        variant="text"
        label={t('payrollEntries.resume')}
        isDisabled={isDisabled}
        requiresConnection
        onPress={() => updateEntry.mutateAsync({ id: entry.id, endDate: null })}
      />
    )
  );
}

export function EntryActions({ entry }: { entry: ManualEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ payroll: 'write' });
  return (
    <>
      {entry.state === 'active' && (
        <Button
          label={t('common.edit')}
          isDisabled={!canWrite}
          onPress={() => navigation.navigate('PayrollEntryForm', { entry })}
        />
      )}
      <LifecycleButton entry={entry} isDisabled={!canWrite} />
    </>
  );
}
