import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { PayrollImport } from '@workforce/domain/payroll/imports/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, type PickedFile } from '../../../device/device';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Notice } from '../../../ui/Notice';
import { EmptyState } from '../../../ui/query/EmptyState';
import { useHasAccess } from '../../companies/companyContext';
import { PickedFileStatus } from '../../employees/roster/PickedFileStatus';
import { ImportPreview } from './ImportPreview';

export type SendFile<Result> = (file: PickedFile, dryRun: boolean) => Promise<Result>;

interface ImportScreenProps<Result> {
  title: string;
  sendFile: SendFile<Result>;
  /** What a file without errors would save. */
  renderPlan: (result: Result) => ReactNode;
  /** Shown until a file is picked. */
  children: ReactNode;
}

function countSavedRows(result: PayrollImport | undefined): number {
  return result?.errorCount === 0 ? result.newCount + result.changedCount : 0;
}

/** Picks a file, previews it, and imports it. */
export function ImportScreen<Result extends PayrollImport>(
  props: ImportScreenProps<Result>,
): ReactNode {
  const { title, sendFile, renderPlan, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useDevice();
  const canWrite = useHasAccess({ payroll: 'write' });
  // A query would persist the preview's amounts, and upload the file on each refetch.
  const preview = useMutation({ mutationFn: (file: PickedFile) => sendFile(file, true) });
  const importFile = useMutation({ mutationFn: (file: PickedFile) => sendFile(file, false) });
  const file = preview.variables;
  const rowCount = countSavedRows(preview.data);

  async function pickFile(): Promise<void> {
    const pickedFile = await files.pickFile(['*/*']);
    if (pickedFile) preview.mutate(pickedFile);
  }

  if (importFile.data) {
    return (
      <Screen
        title={title}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          icon="check-circle-outline"
          title={t('roster.result.title')}
          message={t('payrollImports.saved', { count: countSavedRows(importFile.data) })}
        />
      </Screen>
    );
  }

  const footer =
    file && rowCount > 0 ? (
      <Button
        label={t('payrollImports.import', { count: rowCount })}
        requiresConnection
        onPress={() => importFile.mutateAsync(file)}
      />
    ) : (
      <Button
        label={t(file ? 'roster.pickOtherFile' : 'roster.pickFile')}
        icon="file-upload-outline"
        isDisabled={!canWrite || preview.isPending}
        requiresConnection
        onPress={pickFile}
      />
    );
  return (
    <Screen title={title} footer={footer}>
      <ScrollContent>
        {!canWrite && <Notice tone="neutral" message={t('common.readOnly')} />}
        {file ? (
          <PickedFileStatus
            fileName={file.name}
            preview={preview}
            onRetry={() => preview.mutate(file)}
          />
        ) : (
          children
        )}
        {preview.data && (
          <ImportPreview result={preview.data}>{renderPlan(preview.data)}</ImportPreview>
        )}
      </ScrollContent>
    </Screen>
  );
}
