import type { PtuParticipant } from '@workforce/domain/payroll/ptu/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { SearchField } from '../../../ui/SearchField';
import { StatusChip } from '../../../ui/StatusChip';
import { useHasAccess } from '../../companies/companyContext';
import { useCalculatePeriod } from '../periods/queries';
import { CalculationProgress } from '../progress/CalculationProgress';
import { usePtuParticipants } from './queries';

export function PtuParticipantsScreen({
  route,
  navigation,
}: ScreenProps<'PtuParticipants'>): ReactNode {
  const { year, periodId } = route.params;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [search, setSearch] = useState('');
  const canWrite = useHasAccess({ payroll: 'write' });
  const calculatePeriod = useCalculatePeriod();

  async function recalculatePeriod(id: string): Promise<void> {
    await calculatePeriod.mutateAsync(id);
    if (navigation.isFocused()) navigation.goBack();
  }

  function renderParticipant(participant: PtuParticipant): ReactNode {
    const { name, position, ptuRole, exclusion, workedDays, yearWages } = participant;
    const work = t('ptu.work', { count: workedDays, wages: formatMoney(yearWages) });
    const role = [t(`ptu.roles.${ptuRole}`), position].filter(Boolean).join(' · ');
    return (
      <Row
        title={name}
        subtitle={`${role}\n${work}`}
        onPress={() => navigation.navigate('PtuParticipantForm', { year, participant })}
      >
        {exclusion && (
          <StatusChip tone="neutral" icon="cancel" label={t(`ptu.exclusions.${exclusion}`)} />
        )}
      </Row>
    );
  }

  return (
    <Screen
      title={t('ptu.participants')}
      subtitle={t('ptu.fiscalYear', { year })}
      footer={
        periodId && (
          <>
            <CalculationProgress periodId={periodId} isRequested={calculatePeriod.isPending} />
            <Button
              label={t('ptu.recalculate')}
              isDisabled={!canWrite}
              requiresConnection
              onPress={() => recalculatePeriod(periodId)}
            />
          </>
        )
      }
    >
      <Toolbar>
        <SearchField placeholder={t('ptu.search')} onSearch={setSearch} />
      </Toolbar>
      <PagedList
        query={usePtuParticipants(year, search)}
        renderRow={renderParticipant}
        emptyState={
          search ? (
            <NoResults />
          ) : (
            <EmptyState icon="account-group-outline" title={t('ptu.emptyTitle', { year })} />
          )
        }
      />
    </Screen>
  );
}
