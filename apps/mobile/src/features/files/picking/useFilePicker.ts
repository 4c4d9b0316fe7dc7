import type { NewLeave } from '@workforce/domain/attendance/leaves/schemas';
import type { ContractTerms } from '@workforce/domain/employees/contracts/schemas';
import type { DocumentType } from '@workforce/domain/employees/documents/schemas';
import { assertFileSize } from '@workforce/domain/files/schemas';
import { useDevice } from '../../../device/device';
import type { FileSource, LocalFile } from '../../../device/localFiles';
import type { NamedRecord } from '../../../ui/query/RecordSheet';
import { useSession } from '../../auth/session/sessionContext';
import { useCompany } from '../../companies/companyContext';
import type { FileRecord } from '../fileRecord';

const PENDING_PICK_KEY = 'pendingPick';

/** What a picked file is for. It is stored while the picker is open, as Android may end the app. */
export type PickPurpose =
  | { kind: 'existingRecord'; record: FileRecord }
  | { kind: 'newDocument'; employeeId: string; type: DocumentType }
  | { kind: 'newContract'; employeeId: string; terms: ContractTerms }
  | { kind: 'newLeave'; employee: NamedRecord | undefined; values: Partial<NewLeave> };

interface FilePicker {
  /** Resolves to undefined if the user cancels. Rejects a file over the size limit. */
  pickFile(source: FileSource, purpose: PickPurpose): Promise<LocalFile | undefined>;
  /** The pick that this user began in this company before the app was ended, if any. */
  recoverPick(): Promise<{ purpose: PickPurpose; file?: LocalFile } | undefined>;
}

export function useFilePicker(): FilePicker {
  const { localFiles, encryptedStore } = useDevice();
  const scope = `${useSession().user.id}/${useCompany().id}`;

  return {
    async pickFile(source, purpose) {
      await encryptedStore.setItem(PENDING_PICK_KEY, JSON.stringify({ scope, purpose }));
      const file = await localFiles
        .pickFile(source)
        .finally(() => encryptedStore.removeItem(PENDING_PICK_KEY));
      if (file) assertFileSize(file.byteCount);
      return file;
    },

    async recoverPick() {
      const pendingPick = JSON.parse((await encryptedStore.getItem(PENDING_PICK_KEY)) ?? 'null');
      const file = await localFiles
        .recoverPhoto()
        .finally(() => encryptedStore.removeItem(PENDING_PICK_KEY));
      return pendingPick?.scope === scope ? { purpose: pendingPick.purpose, file } : undefined;
    },
  };
}
