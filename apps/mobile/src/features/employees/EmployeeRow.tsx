import type { DirectoryEntry } from '@workforce/domain/employees/directorySchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { Row, type RowProps } from '../../ui/layout/Row';
import { EmployeeStatusChip } from './EmployeeStatusChip';

interface EmployeeRowProps extends Pick<RowProps, 'selection' | 'onPress'> {
  employee: DirectoryEntry;
  /** For a list of one project's employees. */
  isProjectHidden?: boolean;
}

export function EmployeeRow({
  employee,
  isProjectHidden,
  ...rowProps
}: EmployeeRowProps): ReactNode {
  const { t } = useTranslation();
  const { name, employeeNumber, projectName, status } = employee;
  const numberLabel = t('employees.numberLabel', { employeeNumber });
  return (
    <Row {...rowProps} leading={<Avatar name={name} />} title={name}>
      <AppText variant="secondary" numberOfLines={1}>
        {projectName && !isProjectHidden ? `${numberLabel} · ${projectName}` : numberLabel}
      </AppText>
      {status !== 'active' && <EmployeeStatusChip status={status} />}
    </Row>
  );
}
