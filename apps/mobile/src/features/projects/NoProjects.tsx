import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/query/EmptyState';
import { useHasAccess } from '../companies/companyContext';

export function NoProjects({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess({ projects: 'write' });
  return (
    <EmptyState
      icon="briefcase-outline"
      title={t('projects.emptyTitle')}
      message={t('projects.emptyMessage')}
      action={{ label: t('projects.add'), isDisabled: !canWrite, onPress: onAdd }}
    />
  );
}
