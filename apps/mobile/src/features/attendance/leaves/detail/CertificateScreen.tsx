import type { Leave } from '@workforce/domain/attendance/leaves/schemas';
import { getFileExtension } from '@workforce/domain/files/fileNames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { Screen } from '../../../../ui/layout/Screen';
import { getVisibleData, QueryView } from '../../../../ui/query/QueryView';
import { useFetchDownloadUrl } from '../../../files/queries';
import { RecordFileView } from '../../../files/viewing/RecordFileView';
import { ShareButton } from '../../../files/viewing/ShareButton';
import { useLeave } from '../queries';
import { CertificateUploadButton } from './CertificateUploadButton';

function CertificateActions({ leave }: { leave: Leave }): ReactNode {
  const { t } = useTranslation();
  const fetchDownloadUrl = useFetchDownloadUrl({ ...leave, entity: 'leaves' });
  return (
    <>
      <CertificateUploadButton leave={leave} variant="tonal" />
      {leave.fileKey && (
        <ShareButton
          title={`${t('leaves.certificate.title')} ${leave.employeeName}`}
          extension={getFileExtension(leave.fileKey)}
          fetchDownloadUrl={fetchDownloadUrl}
        />
      )}
    </>
  );
}

export function CertificateScreen({ route }: ScreenProps<'LeaveCertificate'>): ReactNode {
  const { t } = useTranslation();
  const query = useLeave(route.params.leaveId);
  const leave = getVisibleData(query);
  return (
    <Screen
      title={t('leaves.certificate.title')}
      subtitle={leave?.employeeName}
      footer={leave && <CertificateActions leave={leave} />}
    >
      <QueryView query={query}>
        {(data) => <RecordFileView record={{ ...data, entity: 'leaves' }} />}
      </QueryView>
    </Screen>
  );
}
