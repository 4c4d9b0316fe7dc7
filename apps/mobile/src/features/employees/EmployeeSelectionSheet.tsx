import { NavigationContext } from '@react-navigation/native';
import type { EmployeeFilter } from '@workforce/domain/employees/directorySchemas';
import { isFilterEmpty } from '@workforce/domain/filters';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../ui/Button';
import { Sheet } from '../../ui/layout/Sheet';
import { EmptyState, NoResults } from '../../ui/query/EmptyState';
import { PagedList } from '../../ui/query/PagedList';
import { useHasAccess } from '../companies/companyContext';
import { EmployeeFilterBar } from './EmployeeFilterBar';
import { EmployeeRow } from './EmployeeRow';
import { useEmployees, useFetchEmployeeIds } from './queries';
import { SelectionFooter } from './SelectionFooter';

interface EmployeeSelectionSheetProps {
  title: string;
  selectedIds: string[];
  /** Offers only this project's employees. */
  projectId?: string;
  /** Offers only the employees without an account. */
  isUnlinkedOnly?: boolean;
  /** The bottom button. By default it closes the sheet. */
  action?: ButtonProps;
  onChange: (selectedIds: string[]) => void;
  onClose: () => void;
}

/** A choice of many employees. The selection is kept when the search or a filter changes. */
export function EmployeeSelectionSheet(props: EmployeeSelectionSheetProps): ReactNode {
  const { title, selectedIds, projectId, isUnlinkedOnly, action, onChange, onClose } = props;
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  const canAddEmployees = useHasAccess({ employees: 'write' });
  const fetchEmployeeIds = useFetchEmployeeIds();
  const [userFilter, setUserFilter] = useState<EmployeeFilter>({});
  const isLinked = isUnlinkedOnly ? 'false' : undefined;
  const filter: EmployeeFilter = { projectId, isLinked, status: 'notTerminated', ...userFilter };
  const query = useEmployees(filter);
  const selectedIdSet = new Set(selectedIds);
  const isOneProject = projectId !== undefined;

  function toggleEmployee(employeeId: string): void {
    onChange(
      selectedIdSet.has(employeeId)
        ? selectedIds.filter((id) => id !== employeeId)
        : [...selectedIds, employeeId],
    );
  }

  function openEmployeeForm(): void {
    onClose();
    navigation?.navigate('EmployeeForm', {});
  }

  async function selectAllMatches(): Promise<void> {
    onChange([...new Set([...selectedIds, ...(await fetchEmployeeIds(filter))])]);
  }

  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      {/* A sheet's content renders outside the navigator, which the filters' own sheets need. */}
      <NavigationContext value={navigation}>
        <EmployeeFilterBar isSearchOnly={isOneProject} onChange={setUserFilter} />
      </NavigationContext>
      <PagedList
        query={query}
        emptyState={
          isFilterEmpty(userFilter) ? (
            <EmptyState
              icon="account-group-outline"
              title={t(
                isUnlinkedOnly
                  ? 'members.activationCodes.sheet.emptyTitle'
                  : 'employees.emptyTitle',
              )}
              message={t(
                isUnlinkedOnly
                  ? 'members.activationCodes.sheet.emptyMessage'
                  : 'employees.selection.emptyMessage',
              )}
              action={{
                label: t('employees.add'),
                isDisabled: !canAddEmployees,
                onPress: openEmployeeForm,
              }}
            />
          ) : (
            <NoResults />
          )
        }
        renderRow={(employee) => (
          <EmployeeRow
            employee={employee}
            isProjectHidden={isOneProject}
            selection={{ role: 'checkbox', isSelected: selectedIdSet.has(employee.id) }}
            onPress={() => toggleEmployee(employee.id)}
          />
        )}
      />
      <SelectionFooter
        selectedCount={selectedIds.length}
        hasMatches={Boolean(query.data?.length)}
        action={action ?? { label: t('common.done'), onPress: onClose }}
        onSelectAll={selectAllMatches}
        onClear={() => onChange([])}
      />
    </Sheet>
  );
}
