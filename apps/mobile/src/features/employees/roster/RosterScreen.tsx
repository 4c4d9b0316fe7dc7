import type { RosterImport } from '@workforce/domain/employees/roster/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { useHasAccess } from '../../companies/companyContext';
import { FilePreview } from './FilePreview';
import { ImportResult } from './ImportResult';
import { useUploadRoster } from './queries';
import { RosterOverview } from './RosterOverview';

/** The employees that importing would write. It is 0 while the file has an error. */
function countImportableRows(preview: RosterImport | undefined): number {
  return preview?.errorCount === 0 ? preview.newCount + preview.changedCount : 0;
}

export function RosterScreen(): ReactNode {
  const { t } = useTranslation();
  const { files } = useDevice();
  const canWrite = useHasAccess({ employees: 'write' });
  const preview = useUploadRoster({ dryRun: true });
  const importRoster = useUploadRoster({ dryRun: false });
  const upload = preview.variables;
  const importableCount = countImportableRows(preview.data);

  async function pickFile(): Promise<void> {
    // Mail and chat apps label a CSV file with many MIME types, so a filter would hide valid files.
    const file = await files.pickFile(['*/*']);
    if (file) preview.mutate({ ...upload, file });
  }

  if (importRoster.data) return <ImportResult result={importRoster.data} />;

  const footer =
    upload && importableCount > 0 ? (
      <Button
        label={t('roster.import', { count: importableCount })}
        isDisabled={!canWrite}
        requiresConnection
        onPress={() => importRoster.mutateAsync(upload)}
      />
    ) : (
      <Button
        label={t(upload ? 'roster.pickOtherFile' : 'roster.pickFile')}
        icon="file-upload-outline"
        isDisabled={!canWrite || preview.isPending}
        requiresConnection
        onPress={pickFile}
      />
    );

  return (
    <Screen title={t('roster.title')} footer={footer}>
      {upload ? (
        <FilePreview upload={upload} preview={preview} />
      ) : (
        <RosterOverview canImport={canWrite} />
      )}
    </Screen>
  );
}
