import type { Project } from '@workforce/domain/projects/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../ui/FilterChip';
import { ProjectSheet } from './ProjectSheet';

interface ProjectFilterProps {
  project: Project | null;
  /** Offers only this plant's projects. */
  plantId?: string;
  onChange: (project: Project | null) => void;
}

export function ProjectFilter({ project, plantId, onChange }: ProjectFilterProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        label={t('projects.project')}
        valueLabel={project?.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ProjectSheet
          plantId={plantId}
          selectedId={project?.id}
          nullLabel={t('projects.all')}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
