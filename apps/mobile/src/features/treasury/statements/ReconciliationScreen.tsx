import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../ui/layout/Screen';

export function ReconciliationScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('statements.title')}>{null}</Screen>;
}
