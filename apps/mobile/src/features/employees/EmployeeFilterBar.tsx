import type { EmployeeFilter } from '@workforce/domain/employees/directorySchemas';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import type { Project } from '@workforce/domain/projects/schemas';
import { useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChipRow } from '../../ui/FilterChipRow';
import { Toolbar } from '../../ui/layout/Toolbar';
import { SearchField } from '../../ui/SearchField';
import { PlantFilter } from '../projects/plants/PlantFilter';
import { ProjectFilter } from '../projects/ProjectFilter';
import { useProjects } from '../projects/queries';
import { EmployeeGroupFilter, filtersByGroup, type EmployeeGroup } from './EmployeeGroupFilter';

interface Choices {
  plant?: Plant | null;
  project?: Project | null;
  group?: EmployeeGroup;
}

interface EmployeeFilterBarProps {
  /** Hides the filters, in a list of one project's employees. */
  isSearchOnly?: boolean;
  offersTerminated?: boolean;
  onChange: Dispatch<SetStateAction<EmployeeFilter>>;
}

export function EmployeeFilterBar({
  isSearchOnly,
  offersTerminated = false,
  onChange,
}: EmployeeFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const hasProjects = Boolean(useProjects().data?.length);
  const [{ plant = null, project = null, group = 'current' }, setChoices] = useState<Choices>({});
  // A plant or project contradicts `unassigned`, so the later choice replaces the earlier.
  const assignedGroup = group === 'unassigned' ? undefined : group;

  function changeChoices(choices: Choices): void {
    setChoices(choices);
    onChange(({ search }) => ({
      search,
      plantId: choices.plant?.id,
      projectId: choices.project?.id,
      ...filtersByGroup[choices.group ?? 'current'],
    }));
  }

  return (
    <Toolbar>
      <SearchField
        placeholder={t('employees.searchHint')}
        onSearch={(search) => onChange((filter) => ({ ...filter, search }))}
      />
      {!isSearchOnly && (
        <FilterChipRow>
          <EmployeeGroupFilter
            group={group}
            offersTerminated={offersTerminated}
            onChange={(value) =>
              changeChoices(
                value === 'unassigned' ? { group: value } : { plant, project, group: value },
              )
            }
          />
          {hasProjects && (
            <>
              <PlantFilter
                plant={plant}
                onChange={(value) => changeChoices({ plant: value, group: assignedGroup })}
              />
              <ProjectFilter
                project={project}
                plantId={plant?.id}
                onChange={(value) => changeChoices({ plant, project: value, group: assignedGroup })}
              />
            </>
          )}
        </FilterChipRow>
      )}
    </Toolbar>
  );
}
