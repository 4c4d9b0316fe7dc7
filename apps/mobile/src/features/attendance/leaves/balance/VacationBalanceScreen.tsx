import { canDecideLeave } from '@workforce/domain/attendance/leaves/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { Button } from '../../../../ui/Button';
import { Row } from '../../../../ui/layout/Row';
import { Screen } from '../../../../ui/layout/Screen';
import { ScrollContent } from '../../../../ui/layout/ScrollContent';
import { Section } from '../../../../ui/layout/Section';
import { Toolbar } from '../../../../ui/layout/Toolbar';
import { QueryView } from '../../../../ui/query/QueryView';
import { SegmentedControl } from '../../../../ui/SegmentedControl';
import { useCompany, useHasAccess } from '../../../companies/companyContext';
import { useVacationBalance } from './queries';
import { VacationAdjustmentList } from './VacationAdjustmentList';
import { VacationCard } from './VacationCard';
import { VacationYears } from './VacationYears';

const views = ['balance', 'adjustments'] as const;
const totals = ['takenDays', 'upcomingDays', 'adjustedDays'] as const;

function BalanceDetails({ employeeId }: { employeeId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useVacationBalance(employeeId);
  return (
    <QueryView query={query}>
      {(balance) => (
        <ScrollContent onRefresh={query.refetch}>
          <Section>
            <VacationCard employeeId={employeeId} />
            {totals
              .filter((total) => balance[total] !== 0)
              .map((total) => (
                <Row
                  key={total}
                  title={t(`leaves.balance.totals.${total}`)}
                  value={t('leaves.dayCount', { count: balance[total] })}
                />
              ))}
          </Section>
          <VacationYears balance={balance} isCounted />
          <VacationYears balance={balance} isCounted={false} />
        </ScrollContent>
      )}
    </QueryView>
  );
}

export function VacationBalanceScreen(props: ScreenProps<'VacationBalance'>): ReactNode {
  const { employee } = props.route.params;
  const { t } = useTranslation();
  const company = useCompany();
  const [view, setView] = useState<(typeof views)[number]>('balance');
  const Content = view === 'balance' ? BalanceDetails : VacationAdjustmentList;

  return (
    <Screen
      title={t('leaves.balance.title')}
      subtitle={employee.name}
      footer={
        useHasAccess({ attendance: 'read' }) && (
          <Button
            variant="tonal"
            label={t('leaves.adjustments.add')}
            isDisabled={!canDecideLeave(company, employee.id)}
            onPress={() => props.navigation.navigate('VacationAdjustmentForm', { employee })}
          />
        )
      }
    >
      <Toolbar>
        <SegmentedControl
          options={views.map((value) => ({ value, label: t(`leaves.balance.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </Toolbar>
      <Content employeeId={employee.id} />
    </Screen>
  );
}
