import type { FieldErrors } from '../../errors';
import { agreesWithSavedText, getComparisonKey } from '../../spreadsheets/cells';
import { createIndex } from './employeeIndex';
import type { RosterProject, RowMatch } from './types';

/** Without `project`, the row changes no assignment. */
interface ProjectResolution {
  project?: RosterProject;
  errors?: FieldErrors;
  warnings?: FieldErrors;
}

/** The resolver finds a row's project by name. The plant only tells equal project names apart. */
export function createProjectResolver(
  activeProjects: RosterProject[],
): (match: RowMatch) => ProjectResolution {
  const findProjects = createIndex(activeProjects, ({ projectName }) => [
    getComparisonKey(projectName),
  ]);

  return ({ row, employee }) => {
    const { projectName, plantName } = row.values;
    if (
      agreesWithSavedText(projectName, employee?.projectName) &&
      agreesWithSavedText(plantName, employee?.plantName)
    ) {
      return {};
    }
    if (projectName === undefined) {
      const detail = 'is not saved: an employee belongs to a plant only through a project';
      return { warnings: { plantName: { code: 'PLANT_WITHOUT_PROJECT', detail } } };
    }

    const projects = findProjects(getComparisonKey(projectName)).filter((project) =>
      agreesWithSavedText(plantName, project.plantName),
    );
    if (projects.length === 1) return { project: projects[0] };
    const error =
      projects.length === 0
        ? {
            code: 'UNKNOWN_PROJECT',
            detail: `is not an active project of ${plantName ?? 'any plant'}`,
          }
        : { code: 'AMBIGUOUS_PROJECT', detail: `names ${projects.length} projects; add the plant` };
    return { errors: { projectName: error } };
  };
}
