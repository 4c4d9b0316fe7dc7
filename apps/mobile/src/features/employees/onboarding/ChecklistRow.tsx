import type { ChecklistItem } from '@workforce/domain/employees/onboarding/schemas';
import type { EmployeeProfile } from '@workforce/domain/employees/schemas';
import type { FileFields } from '@workforce/domain/files/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from 'react-native-paper';
import type { LocalFile } from '../../../device/localFiles';
import { Row } from '../../../ui/layout/Row';
import { useAppTheme } from '../../../ui/theme';
import type { FileRecord } from '../../files/fileRecord';
import type { PickPurpose } from '../../files/picking/useFilePicker';
import { useStartUpload, useUpload } from '../../files/uploadContext';
import { useFileDescriber } from '../../files/useFileDescriber';
import { RecordStatusLine } from '../documents/RecordStatusLine';
import { useAddDocument } from '../documents/useAddDocument';
import { ChecklistSheet } from './ChecklistSheet';

interface ChecklistRowProps {
  employee: EmployeeProfile;
  item: ChecklistItem;
}

function listRecords({ documents, contracts }: ChecklistItem): (FileRecord & FileFields)[] {
  return [
    ...documents.map((document) => ({ ...document, entity: 'documents' as const })),
    ...contracts.map((contract) => ({ ...contract, entity: 'contracts' as const })),
  ];
}

export function ChecklistRow({ employee, item }: ChecklistRowProps): ReactNode {
  const { type, isComplete } = item;
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const describeFile = useFileDescriber();
  const { addDocument, isCreating } = useAddDocument();
  const startUpload = useStartUpload();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const title = t(`documents.types.${type}`);
  const records = listRecords(item);
  const pendingRecord = records.find((record) => !record.fileKey);
  // A picked file completes a record whose file is missing, unless that file is on its way.
  const targetRecord = useUpload(pendingRecord)?.status === 'uploading' ? undefined : pendingRecord;
  const purpose: PickPurpose = targetRecord
    ? { kind: 'existingRecord', record: targetRecord }
    : { kind: 'newDocument', employeeId: employee.id, type };

  function saveFile(file: LocalFile): void {
    if (targetRecord) startUpload(targetRecord, file);
    else void addDocument({ employeeId: employee.id, type, file });
  }

  function getSubtitle(): string | undefined {
    const files = records.filter((record) => record.fileKey);
    if (files.length > 1) return t('onboarding.fileCount', { count: files.length });
    return files[0] ? describeFile(files[0]) : t(`documents.typeHints.${type}`);
  }

  return (
    <>
      <Row
        leading={
          <View
            collapsable={false}
            aria-label={t(isComplete ? 'onboarding.complete' : 'onboarding.pending')}
          >
            <Icon
              source={isComplete ? 'check-circle' : 'circle-outline'}
              size={24}
              color={isComplete ? tones.success.foreground : colors.outline}
            />
          </View>
        }
        title={title}
        subtitle={getSubtitle()}
        trailing={isCreating && <ActivityIndicator />}
        onPress={() => setIsSheetOpen(true)}
      />
      {pendingRecord && <RecordStatusLine record={pendingRecord} title={title} />}
      {isSheetOpen && (
        <ChecklistSheet
          employee={employee}
          item={item}
          purpose={purpose}
          onPick={saveFile}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
