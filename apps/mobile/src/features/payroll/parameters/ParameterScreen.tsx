import { addDays } from '@workforce/domain/calendar';
import { isScalarEntry } from '@workforce/domain/payroll/parameters/schemas';
import {
  getLatestEntry,
  isExpired,
  listEntriesByPrecedence,
} from '@workforce/domain/payroll/parameters/validity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { QueryView } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { EntrySection } from './EntrySection';
import { useParameterEntries } from './queries';
import { useReferenceDate } from './useReferenceDate';

/** The history of one parameter. */
export function ParameterScreen({ route, navigation }: ScreenProps<'PayrollParameter'>): ReactNode {
  const { name } = route.params;
  const { t } = useTranslation();
  const canApprove = useHasAccess({ payroll: 'approve' });
  const date = useReferenceDate();
  const query = useParameterEntries();
  const current = query.data && getLatestEntry(query.data, name, date);

  const addButton = current && isScalarEntry(current) && (
    <Button
      label={t('payrollParameters.add')}
      isDisabled={!canApprove}
      onPress={() => {
        const validFrom = current.validTo ? addDays(current.validTo, 1) : date;
        const value = isExpired(current, date) ? current.value : '';
        navigation.navigate('PayrollParameterForm', { entry: { ...current, validFrom, value } });
      }}
    />
  );

  return (
    <Screen title={t(`payrollParameters.names.${name}`)} footer={addButton}>
      <QueryView query={query}>
        {(entries) => (
          <ScrollContent onRefresh={query.refetch}>
            {listEntriesByPrecedence(entries, name).map((entry) => (
              <EntrySection
                key={entry.id ?? entry.validFrom}
                entry={entry}
                isInForce={entry === current && !isExpired(entry, date)}
              />
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
