import { requiredDocumentTypes } from '@workforce/domain/employees/documents/schemas';
import { requiredFields, type Onboarding } from '@workforce/domain/employees/onboarding/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { useHasAccess } from '../../companies/companyContext';
import { useActivateEmployee } from './queries';

/** More missing documents than this are counted, so that the footer stays short. */
const MAX_NAMED_DOCUMENT_COUNT = 2;

interface ActivationFooterProps extends Pick<Onboarding, 'missingItems'> {
  employeeId: string;
}

export function ActivationFooter({ employeeId, missingItems }: ActivationFooterProps): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess({ employees: 'write' });
  const activateEmployee = useActivateEmployee();

  const documentNames = requiredDocumentTypes
    .filter((type) => missingItems.includes(type))
    .map((type) => t(`documents.types.${type}`));
  const fieldNames = requiredFields
    .filter((field) => missingItems.includes(field))
    .map((field) => t(`employees.fields.${field}`));
  const documentSummary =
    documentNames.length > MAX_NAMED_DOCUMENT_COUNT
      ? [t('onboarding.missingDocuments', { count: documentNames.length })]
      : documentNames;

  return (
    <>
      {missingItems.length > 0 && (
        <AppText variant="secondary" style={styles.summary}>
          {t('onboarding.missing', { items: [...documentSummary, ...fieldNames].join(', ') })}
        </AppText>
      )}
      <Button
        label={t('onboarding.activate')}
        isDisabled={!canWrite || missingItems.length > 0}
        requiresConnection
        onPress={() => activateEmployee.mutateAsync(employeeId)}
      />
    </>
  );
}

const styles = StyleSheet.create({ summary: { textAlign: 'center' } });
