import { getFileExtension } from '@workforce/domain/files/fileNames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { Screen } from '../../../../ui/layout/Screen';
import { EmptyState } from '../../../../ui/query/EmptyState';
import { getVisibleData, QueryView } from '../../../../ui/query/QueryView';
import { useHasAccess } from '../../../companies/companyContext';
import type { FileRecord } from '../../../files/fileRecord';
import { useFetchDownloadUrl } from '../../../files/queries';
import { UploadButton } from '../../../files/UploadButton';
import { RecordFileView } from '../../../files/viewing/RecordFileView';
import { ShareButton } from '../../../files/viewing/ShareButton';
import { useObligation } from '../queries';
import { useObligationDescriber } from '../useObligationDescriber';

function ReceiptActions({ record, title }: { record: FileRecord; title: string }): ReactNode {
  const canWrite = useHasAccess({ invoices: 'write' });
  const fetchDownloadUrl = useFetchDownloadUrl(record);
  return (
    <>
      {record.fileKey && (
        <ShareButton
          title={title}
          extension={getFileExtension(record.fileKey)}
          fetchDownloadUrl={fetchDownloadUrl}
        />
      )}
      <UploadButton variant="text" record={record} title={title} isDisabled={!canWrite} />
    </>
  );
}

export function FilingReceiptScreen({ route }: ScreenProps<'FilingReceipt'>): ReactNode {
  const { t } = useTranslation();
  const describeObligation = useObligationDescriber();
  const query = useObligation(route.params);
  const obligation = getVisibleData(query);
  const record = obligation?.filing && ({ ...obligation.filing, entity: 'taxFilings' } as const);
  const subtitle = obligation
    ? t('taxCalendar.nameWithPeriod', describeObligation(obligation))
    : '';

  return (
    <Screen
      title={t('taxCalendar.filing.receipt')}
      subtitle={subtitle || undefined}
      footer={record && <ReceiptActions record={record} title={subtitle} />}
    >
      <QueryView query={query}>
        {() =>
          record ? (
            <RecordFileView record={record} />
          ) : (
            <EmptyState icon="file-alert-outline" message={t('common.errors.NOT_FOUND')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
