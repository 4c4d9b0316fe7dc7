import type { DashboardCard } from '@workforce/domain/dashboard/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useOpenSection } from '../../navigation/sections';
import { Row } from '../../ui/layout/Row';
import { useHasAccess } from '../companies/companyContext';

/** Leads a company without employees to the screen that adds them. */
export function NextStepRow({ card }: { card: DashboardCard }): ReactNode {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const canAddEmployees = useHasAccess({ employees: 'write' });
  if (card.activeHeadcount > 0 || !canAddEmployees) return null;

  return (
    <>
      <Divider />
      <Row
        icon="account-multiple-plus-outline"
        tone="info"
        title={t('dashboard.addEmployees')}
        onPress={() => openSection('Employees')}
      />
    </>
  );
}
