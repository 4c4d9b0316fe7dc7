import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenParams';
import { Screen } from '../../ui/layout/Screen';
import { FileViewer } from '../files/viewing/FileViewer';
import { ShareButton } from '../files/viewing/ShareButton';
import { useFetchPayslipUrl } from './queries';

export function PayslipPdfScreen({ route }: ScreenProps<'PayslipPdf'>): ReactNode {
  const { payslipId, fileTitle } = route.params;
  const { t } = useTranslation();
  const fetchDownloadUrl = useFetchPayslipUrl(payslipId);

  return (
    <Screen
      title={t('portal.payslip')}
      footer={<ShareButton title={fileTitle} extension="pdf" fetchDownloadUrl={fetchDownloadUrl} />}
    >
      <FileViewer extension="pdf" fetchDownloadUrl={fetchDownloadUrl} />
    </Screen>
  );
}
