import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { DocumentRow } from './DocumentRow';
import { useDocuments } from './queries';

interface DocumentListProps {
  employeeId: string;
  emptyMessage: string;
}

export function DocumentList({ employeeId, emptyMessage }: DocumentListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useDocuments(employeeId)}
      emptyState={
        <EmptyState icon="file-outline" title={t('documents.emptyTitle')} message={emptyMessage} />
      }
      renderRow={(document) => (
        <DocumentRow
          document={document}
          onPress={() => navigation.navigate('Document', { document })}
        />
      )}
    />
  );
}
