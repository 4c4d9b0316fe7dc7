import { useNavigation } from '@react-navigation/native';
import type { RosterImport } from '@workforce/domain/employees/roster/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { EmptyState } from '../../../ui/query/EmptyState';

export function ImportResult({ result }: { result: RosterImport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const messages = [
    result.newCount > 0 && t('roster.result.added', { count: result.newCount }),
    result.changedCount > 0 && t('roster.result.updated', { count: result.changedCount }),
  ].filter(Boolean);

  return (
    <Screen
      title={t('roster.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <EmptyState
        icon="check-circle-outline"
        title={t('roster.result.title')}
        message={messages.join('\n') || t('roster.upToDate')}
      />
    </Screen>
  );
}
