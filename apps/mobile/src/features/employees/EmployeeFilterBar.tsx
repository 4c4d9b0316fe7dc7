import type { EmployeeFilter } from '@workforce/domain/employees/directorySchemas';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import type { Project } from '@workforce/domain/projects/schemas';
import { useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Toolbar } from '../../ui/layout/Toolbar';
import { SearchField } from '../../ui/SearchField';
import { spacing } from '../../ui/theme';
import { PlantFilter } from '../projects/plants/PlantFilter';
import { ProjectFilter } from '../projects/ProjectFilter';
import { useProjects } from '../projects/queries';
import { UnassignedFilter } from './UnassignedFilter';

/** A choice replaces the earlier ones that could contradict it. */
interface AssignmentFilter {
  plant?: Plant | null;
  project?: Project | null;
  isUnassigned?: boolean;
}

interface EmployeeFilterBarProps {
  /** Hides the plant and project filters, in a list of one project's employees. */
  isSearchOnly?: boolean;
  onChange: Dispatch<SetStateAction<EmployeeFilter>>;
}

export function EmployeeFilterBar({ isSearchOnly, onChange }: EmployeeFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const hasProjects = Boolean(useProjects().data?.length);
  const [{ plant = null, project = null, isUnassigned = false }, setAssignment] =
    useState<AssignmentFilter>({});

  function changeAssignment(assignment: AssignmentFilter): void {
    setAssignment(assignment);
    onChange((filter) => ({
      ...filter,
      plantId: assignment.plant?.id,
      projectId: assignment.isUnassigned ? 'none' : assignment.project?.id,
    }));
  }

  return (
    <Toolbar>
      <SearchField
        placeholder={t('employees.searchHint')}
        onSearch={(search) => onChange((filter) => ({ ...filter, search }))}
      />
      {hasProjects && !isSearchOnly && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chipScroller}
          contentContainerStyle={styles.chips}
        >
          <PlantFilter plant={plant} onChange={(value) => changeAssignment({ plant: value })} />
          <ProjectFilter
            project={project}
            plantId={plant?.id}
            onChange={(value) => changeAssignment({ plant, project: value })}
          />
          <UnassignedFilter
            isUnassigned={isUnassigned}
            onChange={(value) => changeAssignment({ isUnassigned: value })}
          />
        </ScrollView>
      )}
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets are taller than the chips, and already provide the vertical space.
  chipScroller: { marginVertical: -spacing.xs, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
