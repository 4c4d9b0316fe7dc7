import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenParams';
import { Row } from '../../ui/layout/Row';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { Section } from '../../ui/layout/Section';
import { PayingAccountsRow } from './payments/accounts/PayingAccountsRow';
import { YearlyToolsSection } from './yearlyRuns/YearlyToolsSection';

export function PayrollToolsScreen({ navigation }: ScreenProps<'PayrollTools'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('payroll.tools.title')}>
      <ScrollContent>
        <Section title={t('payroll.tools.everyPeriod')}>
          <Row
            icon="plus-minus-variant"
            title={t('payrollEntries.title')}
            onPress={() => navigation.navigate('PayrollEntries', {})}
          />
          <Row
            icon="beach"
            title={t('leaves.title')}
            onPress={() => navigation.navigate('Leaves')}
          />
          <Row
            icon="account-arrow-right-outline"
            title={t('payrollSettlements.pending')}
            onPress={() => navigation.navigate('PendingSettlements')}
          />
        </Section>
        <Section title={t('imss.title')}>
          <Row
            icon="account-sync-outline"
            title={t('imss.idse.title')}
            onPress={() => navigation.navigate('Idse')}
          />
          <Row
            icon="folder-zip-outline"
            title={t('imss.sua.title')}
            onPress={() => navigation.navigate('Sua')}
          />
        </Section>
        <YearlyToolsSection />
        <Section title={t('payroll.tools.setup')}>
          <Row
            icon="domain"
            title={t('registrations.title')}
            onPress={() => navigation.navigate('EmployerRegistrations')}
          />
          <Row
            icon="account-group-outline"
            title={t('payGroups.title')}
            onPress={() => navigation.navigate('PayGroups')}
          />
          <PayingAccountsRow />
          <Row
            icon="tune-variant"
            title={t('payrollParameters.title')}
            onPress={() => navigation.navigate('PayrollParameters')}
          />
          <Row
            icon="database-import-outline"
            title={t('payrollOpenings.title')}
            onPress={() => navigation.navigate('PayrollOpeningImport')}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
