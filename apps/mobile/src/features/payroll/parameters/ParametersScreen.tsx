import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { QueryView } from '../../../ui/query/QueryView';
import { parameterGroups } from './groups';
import { ParameterRow } from './ParameterRow';
import { useParameterEntries, usePayrollSettings } from './queries';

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
            {parameterGroups.map(({ key, names }) => (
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
