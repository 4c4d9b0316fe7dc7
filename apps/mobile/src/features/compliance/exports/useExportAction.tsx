import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingIconButton } from '../../../ui/PendingIconButton';
import { useShareExport, type ExportRequest } from './useShareExport';

/** An icon button for a screen's `actions`, which builds an XLSX file and opens the share sheet. */
export function useExportAction(request: ExportRequest): ReactNode {
  const { t } = useTranslation();
  const shareExport = useShareExport();
  return (
    <PendingIconButton
      icon="tray-arrow-down"
      label={t('compliance.exports.action')}
      onPress={() => shareExport(request)}
    />
  );
}
