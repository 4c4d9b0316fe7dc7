import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DeleteButton } from '../../../ui/DeleteButton';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/layout/Section';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { RecordFileView } from '../../files/viewing/RecordFileView';
import { FileActions } from '../documents/FileActions';
import { useDocumentAccess } from '../documents/useDocumentAccess';
import { useContract, useDeleteContract } from './queries';
import { RenewableRow } from './RenewableRow';

export function ContractScreen({ route, navigation }: ScreenProps<'Contract'>): ReactNode {
  const { id, employeeName } = route.params.contract;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { showsWriteButtons, canWrite } = useDocumentAccess();
  const query = useContract(route.params.contract);
  const contract = getVisibleData(query);
  const deleteContract = useDeleteContract();
  const title = t('contracts.contract');

  const actions = contract && showsWriteButtons && (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('contracts.edit')}
        isDisabled={!canWrite}
        onPress={() => navigation.navigate('EditContract', { contract })}
      />
      <DeleteButton
        label={t('contracts.delete')}
        title={t('contracts.deleteTitle')}
        message={t('contracts.deleteMessage', {
          name: employeeName,
          date: formatDate(contract.start),
        })}
        isDisabled={!canWrite}
        onDelete={() => deleteContract.mutateAsync(id, { onSuccess: () => navigation.goBack() })}
      />
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={employeeName}
      actions={actions}
      footer={
        contract && (
          <FileActions
            record={{ ...contract, entity: 'contracts' }}
            title={title}
            employeeName={employeeName}
          />
        )
      }
    >
      <QueryView query={query}>
        {(data) => (
          <>
            <Toolbar>
              <Section>
                <RenewableRow contract={data} title={t(`contracts.kinds.${data.kind}`)} />
              </Section>
            </Toolbar>
            <RecordFileView record={{ ...data, entity: 'contracts' }} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
