import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { Row } from '../../../../ui/layout/Row';
import { Screen } from '../../../../ui/layout/Screen';
import { ScrollContent } from '../../../../ui/layout/ScrollContent';
import { Section } from '../../../../ui/layout/Section';
import { Notice } from '../../../../ui/Notice';
import { QueryView } from '../../../../ui/query/QueryView';
import { useImssSettings } from '../queries';
import { BatchRow } from './BatchRow';
import { GroupRow } from './GroupRow';
import { useBatches, useMovementGroups } from './queries';

export function IdseScreen({ navigation }: ScreenProps<'Idse'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const groupsQuery = useMovementGroups();
  const batchesQuery = useBatches({ isFiled: false });
  const startDate = useImssSettings().data?.startDate;
  const unconfirmedBatches = batchesQuery.data ?? [];

  return (
    <Screen title={t('imss.idse.title')}>
      <QueryView query={groupsQuery}>
        {(groups) => (
          <ScrollContent
            onRefresh={() => Promise.all([groupsQuery.refetch(), batchesQuery.refetch()])}
          >
            {unconfirmedBatches.length > 0 && (
              <Section title={t('imss.idse.unconfirmed')}>
                {unconfirmedBatches.map((batch) => (
                  <BatchRow key={batch.id} batch={batch} />
                ))}
              </Section>
            )}
            {groups.length === 0 ? (
              <Notice tone="success" message={t('imss.idse.nothingPending')} />
            ) : (
              <Section title={t('imss.idse.pending')} footnote={t('imss.idse.deadlineHint')}>
                {groups.map((group) => (
                  <GroupRow key={group.registrationId + group.type} group={group} />
                ))}
              </Section>
            )}
            <Section footnote={t('imss.untested')}>
              <Row
                icon="history"
                title={t('imss.idse.filed')}
                onPress={() => navigation.navigate('IdseFiledBatches')}
              />
              {startDate && (
                <Row
                  icon="calendar-start-outline"
                  title={t('imss.idse.startDate')}
                  subtitle={formatDate(startDate)}
                  onPress={() => navigation.navigate('IdseStartDateForm', { startDate })}
                />
              )}
            </Section>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
