import { addMonths, getMonth } from '@workforce/domain/compliance/months';
import type { SuaRequest } from '@workforce/domain/payroll/imss/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { Button } from '../../../../ui/Button';
import { Screen } from '../../../../ui/layout/Screen';
import { ScrollContent } from '../../../../ui/layout/ScrollContent';
import { QueryView } from '../../../../ui/query/QueryView';
import { useCompany } from '../../../companies/companyContext';
import { useToday } from '../../../companies/useToday';
import { MonthSelector } from '../../../compliance/MonthSelector';
import { useRegistrations } from '../../registrations/queries';
import { SuaOptions } from './SuaOptions';

export function SuaScreen({ navigation }: ScreenProps<'Sua'>): ReactNode {
  const { t } = useTranslation();
  const registrationsQuery = useRegistrations();
  // A month's contributions are paid in the next.
  const [request, setRequest] = useState<SuaRequest>({
    registrationId: useCompany().id,
    month: addMonths(getMonth(useToday()), -1),
    includesAllEmployees: false,
  });
  const registration = registrationsQuery.data?.find(({ id }) => id === request.registrationId);

  function changeRequest(changes: Partial<SuaRequest>): void {
    setRequest({ ...request, ...changes });
  }

  return (
    <Screen
      title={t('imss.sua.title')}
      footer={
        <Button
          label={t('imss.sua.create')}
          isDisabled={!registration}
          requiresConnection
          onPress={() =>
            registration &&
            navigation.navigate('SuaFiles', { request, registrationNumber: registration.number })
          }
        />
      }
    >
      <MonthSelector month={request.month} onChange={(month) => changeRequest({ month })} />
      <QueryView query={registrationsQuery}>
        {(registrations) => (
          <ScrollContent>
            <SuaOptions registrations={registrations} request={request} onChange={changeRequest} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
