import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../ui/StatusChip';

export function ProjectStatusChip({ isActive }: { isActive: boolean }): ReactNode {
  const { t } = useTranslation();
  return isActive ? (
    <StatusChip tone="success" icon="check-circle-outline" label={t('projects.active')} />
  ) : (
    <StatusChip tone="neutral" icon="pause-circle-outline" label={t('projects.inactive')} />
  );
}
