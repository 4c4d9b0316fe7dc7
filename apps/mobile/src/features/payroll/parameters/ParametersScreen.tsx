import { imssBranches } from '@workforce/domain/payroll/items/facts';
import { employerPercentNames } from '@workforce/domain/payroll/parameters/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { QueryView } from '../../../ui/query/QueryView';
import { ParameterRow } from './ParameterRow';
import { useParameterEntries, usePayrollSettings } from './queries';

const groups = [
  { key: 'benefits', names: ['aguinaldoDays', 'vacationPremiumPercent', 'sundayPremiumPercent'] },
  { key: 'units', names: ['minimumWageGeneral', 'minimumWageNorthernBorder', 'uma'] },
  { key: 'infonavit', names: ['umi', 'damageInsurance'] },
  {
    key: 'isr',
    names: [
      'isrTableDaily',
      'isrTableMonthly',
      'isrTableAnnual',
      'subsidyUmaPercent',
      'subsidyIncomeCap',
    ],
  },
  { key: 'imss', names: imssBranches.map((branch) => `${branch}Percent` as const) },
  { key: 'employer', names: Object.values(employerPercentNames) },
] as const;

export function ParametersScreen({ navigation }: ScreenProps<'PayrollParameters'>): ReactNode {
  const { t } = useTranslation();
  const entriesQuery = useParameterEntries();
  const settingsQuery = usePayrollSettings();

  return (
    <Screen title={t('payrollParameters.title')}>
      <QueryView query={entriesQuery}>
        {(entries) => (
          <ScrollContent
            onRefresh={() => Promise.all([entriesQuery.refetch(), settingsQuery.refetch()])}
          >
            <Section>
              <QueryView query={settingsQuery}>
                {(settings) => (
                  <Row
                    title={t('payrollParameters.absences')}
                    subtitle={t(
                      settings.deductsRestDayShare
                        ? 'payrollParameters.withRestDayShare'
                        : 'payrollParameters.withoutRestDayShare',
                    )}
                    onPress={() => navigation.navigate('PayrollSettingsForm', { settings })}
                  />
                )}
              </QueryView>
            </Section>
            {groups.map(({ key, names }) => (
              <Section key={key} title={t(`payrollParameters.groups.${key}`)}>
                {names.map((name) => (
                  <ParameterRow key={name} entries={entries} name={name} />
                ))}
              </Section>
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
