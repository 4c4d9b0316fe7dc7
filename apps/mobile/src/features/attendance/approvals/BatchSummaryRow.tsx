import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';

interface BatchSummaryRowProps {
  title: string;
  records: { employeeId: string; employeeName: string }[];
}

/** Stands for the records of a decision on several. */
export function BatchSummaryRow({ title, records }: BatchSummaryRowProps): ReactNode {
  const { t } = useTranslation();
  const count = new Set(records.map(({ employeeId }) => employeeId)).size;
  const subtitle = t('approvals.employees', { count, name: records[0]?.employeeName });
  return <Row icon="checkbox-multiple-marked-outline" title={title} subtitle={subtitle} />;
}
