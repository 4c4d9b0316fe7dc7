import { listEntriesByPrecedence } from '@workforce/domain/payroll/parameters/validity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { QueryView } from '../../../ui/query/QueryView';
import { usePeriodTitle } from '../periods/usePeriodTitle';
import { parameterGroups } from './groups';
import { usePeriodParameters } from './queries';
import { UsedEntryRow } from './UsedEntryRow';

/** The parameters that a period has kept from its calculation. */
export function PeriodParametersScreen({ route }: ScreenProps<'PeriodParameters'>): ReactNode {
  const { period } = route.params;
  const { t } = useTranslation();
  const formatTitle = usePeriodTitle();
  const query = usePeriodParameters(period.id);

  return (
    <Screen title={t('payrollParameters.used')} subtitle={formatTitle(period)}>
      <QueryView query={query}>
        {({ entries, settings }) => (
          <ScrollContent onRefresh={query.refetch}>
            <Notice tone="neutral" message={t('payrollParameters.usedHint')} />
            <Section>
              <Row
                title={t('payrollParameters.absences')}
                subtitle={t(
                  settings.deductsRestDayShare
                    ? 'payrollParameters.withRestDayShare'
                    : 'payrollParameters.withoutRestDayShare',
                )}
              />
            </Section>
            {parameterGroups.map(({ key, names }) => (
              <Section key={key} title={t(`payrollParameters.groups.${key}`)}>
                {names
                  .flatMap((name) => listEntriesByPrecedence(entries, name))
                  .map((entry) => (
                    <UsedEntryRow key={entry.name + entry.validFrom} entry={entry} />
                  ))}
              </Section>
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
