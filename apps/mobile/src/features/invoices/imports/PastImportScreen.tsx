import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { ImportView } from './ImportView';

export function PastImportScreen({ route }: ScreenProps<'PastInvoiceImport'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('invoiceImports.resultTitle')}>
      <ImportView importId={route.params.importId} />
    </Screen>
  );
}
