import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/layout/Screen';
import { Toolbar } from '../../ui/layout/Toolbar';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useCompany } from '../companies/companyContext';
import { ContractList } from '../employees/contracts/ContractList';
import { DocumentList } from '../employees/documents/DocumentList';
import { usePollingWhileFocused } from './usePollingWhileFocused';

const entities = ['documents', 'contracts'] as const;

export function OwnDocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const { employeeId } = useCompany();
  const [entity, setEntity] = useState<(typeof entities)[number]>('documents');
  usePollingWhileFocused(entity);
  const List = entity === 'documents' ? DocumentList : ContractList;

  return (
    <Screen title={t('portal.ownDocuments')}>
      <Toolbar>
        <SegmentedControl
          options={entities.map((value) => ({ value, label: t(`${value}.title`) }))}
          value={entity}
          onChange={setEntity}
        />
      </Toolbar>
      {employeeId && <List employeeId={employeeId} emptyMessage={t('portal.noDocuments')} />}
    </Screen>
  );
}
