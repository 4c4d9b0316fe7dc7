import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { spacing } from '../../../../ui/theme';
import { useScheduleRuns } from './queries';

/** Shows only while the company's shifts are being generated. */
export function RunProgress(): ReactNode {
  const { t } = useTranslation();
  const runs = useScheduleRuns().data ?? [];
  // The list has the latest first, and the earliest unfinished run is the one in progress.
  const run = runs.filter(({ status }) => status !== 'finished').at(-1);
  if (!run) return null;

  const { processedCount, employeeCount } = run;
  const hasStarted = employeeCount > 0;
  return (
    <Section>
      <Row
        title={t('schedules.runs.title')}
        subtitle={
          hasStarted
            ? t('schedules.runs.progress', { processedCount, employeeCount })
            : t('schedules.runs.queued')
        }
      >
        <View style={styles.bar}>
          <ProgressBar
            indeterminate={!hasStarted}
            progress={hasStarted ? processedCount / employeeCount : undefined}
          />
        </View>
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: spacing.xs } });
