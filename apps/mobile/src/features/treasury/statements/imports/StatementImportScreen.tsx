import { formatAccountName } from '@workforce/domain/treasury/accountName';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, type PickedFile } from '../../../../device/device';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { Button } from '../../../../ui/Button';
import { useFeedback } from '../../../../ui/feedback/feedbackContext';
import { Screen } from '../../../../ui/layout/Screen';
import { ScrollContent } from '../../../../ui/layout/ScrollContent';
import { useHasAccess } from '../../../companies/companyContext';
import { PickedFileStatus } from '../../../employees/roster/PickedFileStatus';
import { ImportHistory } from './ImportHistory';
import { useUploadStatement } from './queries';
import { StatementPreview } from './StatementPreview';

export function StatementImportScreen({
  route,
  navigation,
}: ScreenProps<'StatementImport'>): ReactNode {
  const { bankAccount } = route.params;
  const { t } = useTranslation();
  const { files } = useDevice();
  const { showMessage } = useFeedback();
  const canWrite = useHasAccess({ treasury: 'write' });
  const preview = useUploadStatement(bankAccount.id, { dryRun: true });
  const upload = useUploadStatement(bankAccount.id, { dryRun: false });
  const { variables: file, data: report } = preview;

  async function pickFile(): Promise<void> {
    // BBVA's `.exp` has no MIME type, so any filter would hide it.
    const pickedFile = await files.pickFile(['*/*']);
    if (pickedFile) preview.mutate(pickedFile);
  }

  async function importFile(pickedFile: PickedFile): Promise<void> {
    const { newCount } = await upload.mutateAsync(pickedFile);
    showMessage(t('statements.imports.done', { count: newCount }));
    if (navigation.isFocused()) navigation.goBack();
  }

  const action =
    file && report?.newCount
      ? {
          label: t('statements.imports.submit', { count: report.newCount }),
          onPress: () => importFile(file),
        }
      : { label: t(file ? 'roster.pickOtherFile' : 'roster.pickFile'), onPress: pickFile };

  return (
    <Screen
      title={t('statements.imports.title')}
      subtitle={formatAccountName(bankAccount)}
      footer={<Button {...action} isDisabled={!canWrite || preview.isPending} requiresConnection />}
    >
      {file ? (
        <ScrollContent>
          <PickedFileStatus
            fileName={file.name}
            preview={preview}
            onRetry={() => preview.mutate(file)}
          />
          {report && <StatementPreview report={report} bankAccount={bankAccount} />}
        </ScrollContent>
      ) : (
        <ImportHistory bankAccountId={bankAccount.id} />
      )}
    </Screen>
  );
}
