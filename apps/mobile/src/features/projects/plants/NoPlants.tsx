import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/query/EmptyState';
import { useHasAccess } from '../../companies/companyContext';

export function NoPlants({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess({ projects: 'write' });
  return (
    <EmptyState
      icon="factory"
      title={t('projects.plants.emptyTitle')}
      message={t('projects.plants.emptyMessage')}
      action={{ label: t('projects.plants.add'), isDisabled: !canWrite, onPress: onAdd }}
    />
  );
}
