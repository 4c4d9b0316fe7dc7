import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { QueryView } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { usePayGroups } from './queries';
import { usePayGroupFormatter } from './usePayGroupFormatter';

export function PayGroupsScreen({ navigation }: ScreenProps<'PayGroups'>): ReactNode {
  const { t } = useTranslation();
  const { formatName, formatFrequency } = usePayGroupFormatter();
  const canWrite = useHasAccess({ payroll: 'write' });
  const query = usePayGroups();

  return (
    <Screen
      title={t('payGroups.title')}
      footer={
        <Button
          label={t('payGroups.new')}
          isDisabled={!canWrite}
          onPress={() => navigation.navigate('PayGroupForm', {})}
        />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query}>
          {(groups) => (
            <Section footnote={t('payGroups.hint', { name: groups[0] && formatName(groups[0]) })}>
              {groups.map((group) => (
                <Row
                  key={group.id}
                  title={formatName(group)}
                  subtitle={`${formatFrequency(group)} · ${t('employees.count', { count: group.memberCount })}`}
                  onPress={() => navigation.navigate('PayGroup', { payGroupId: group.id })}
                />
              ))}
            </Section>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
