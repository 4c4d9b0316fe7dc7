import { addDays } from '@workforce/domain/calendar';
import { getLastValidDate, isOverridden } from '@workforce/domain/payroll/parameters/continuity';
import { isScalarEntry, type ParameterEntry } from '@workforce/domain/payroll/parameters/schemas';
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

  function openForm(entry: ParameterEntry): void {
    if (!isScalarEntry(entry)) {
      navigation.navigate('TaxTableForm', { entry: { ...entry, validFrom: date } });
      return;
    }
    const validFrom = entry.validTo ? addDays(entry.validTo, 1) : date;
    const value = isExpired(entry, date) ? entry.value : '';
    navigation.navigate('PayrollParameterForm', { entry: { name: entry.name, validFrom, value } });
  }

  const addButton = current && (
    <Button
      label={t(isScalarEntry(current) ? 'payrollParameters.add' : 'payrollParameters.table.add')}
      isDisabled={!canApprove}
      onPress={() => openForm(current)}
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
                entry={{ ...entry, validTo: getLastValidDate(entries, entry) }}
                isOverridden={isOverridden(entries, entry)}
                isInForce={entry === current && !isExpired(entry, date)}
              />
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
