import { useQueryClient } from '@tanstack/react-query';
import type { LocalDate } from '@workforce/domain/calendar';
import type { Company } from '@workforce/domain/companies/schemas';
import type { AccountCurrency } from '@workforce/domain/treasury/accountSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { invalidateQueries } from '../../api/queryClient';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { QueryView } from '../../ui/query/QueryView';
import { SegmentedControl, type Option } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/theme';
import { useCompany } from '../companies/companyContext';
import { AsOfFilter } from './AsOfFilter';
import { UsdViewRateContext } from './displayCurrency';
import { useForecast } from './forecast/queries';
import { useCfoDashboard } from './queries';
import { useRateQuote } from './rates/queries';
import { RateLink } from './rates/RateLink';
import { DashboardSections } from './sections/DashboardSections';

const currencyOptions: Option<AccountCurrency>[] = [
  { value: 'MXN', label: 'MXN' },
  { value: 'USD', label: 'USD' },
];

interface DashboardProps {
  /** Without it, every company where the user has `cfo`. */
  companyId?: string;
  /** Its rate table gives the USD view. */
  rateCompany: Company;
}

function Dashboard({ companyId, rateCompany }: DashboardProps): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [asOf, setAsOf] = useState<LocalDate>();
  const [currency, setCurrency] = useState<AccountCurrency>('MXN');
  const scope = { companyId, asOf };
  const dashboardQuery = useCfoDashboard(scope);
  // Starts this request now. Its card mounts only once the dashboard has loaded.
  useForecast(companyId);
  const { data: quote } = useRateQuote(rateCompany.id);
  const usdViewRate = currency === 'USD' ? quote?.usdMxn : undefined;

  return (
    <Screen
      title={t('common.sections.Finance')}
      subtitle={companyId ? undefined : t('cfo.allCompanies')}
      actions={
        <View style={styles.toggle}>
          <SegmentedControl
            label={t('cfo.currency')}
            options={currencyOptions}
            value={usdViewRate ? 'USD' : 'MXN'}
            isDisabled={!quote}
            onChange={setCurrency}
          />
        </View>
      }
    >
      <ScrollContent onRefresh={() => invalidateQueries(queryClient)}>
        <View style={styles.settings}>
          <AsOfFilter asOf={asOf} onChange={setAsOf} />
          <RateLink company={rateCompany} />
        </View>
        <UsdViewRateContext value={usdViewRate}>
          <QueryView query={dashboardQuery}>
            {(dashboard) => <DashboardSections scope={scope} dashboard={dashboard} />}
          </QueryView>
        </UsdViewRateContext>
      </ScrollContent>
    </Screen>
  );
}

export function CfoScreen(): ReactNode {
  const company = useCompany();
  return <Dashboard companyId={company.id} rateCompany={company} />;
}

/** A screen of its own, because opening a record selects its company, which resets the tabs. */
export function AllCompaniesCfoScreen(): ReactNode {
  const [initialCompany] = useState(useCompany());
  return <Dashboard rateCompany={initialCompany} />;
}

const styles = StyleSheet.create({
  toggle: { width: 116, marginHorizontal: spacing.md },
  settings: { flexDirection: 'row', gap: spacing.md, marginBottom: -spacing.sm },
});
