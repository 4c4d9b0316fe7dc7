import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/layout/Screen';

export function PayslipsScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('common.sections.Payslips')}>{null}</Screen>;
}
