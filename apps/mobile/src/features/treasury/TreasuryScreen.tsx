import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/layout/Screen';

export function TreasuryScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('common.sections.Treasury')}>{null}</Screen>;
}
