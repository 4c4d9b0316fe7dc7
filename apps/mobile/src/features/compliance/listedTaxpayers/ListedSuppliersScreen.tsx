import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../ui/layout/Screen';

export function ListedSuppliersScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('listedTaxpayers.title')}>{null}</Screen>;
}
