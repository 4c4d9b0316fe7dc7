import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/layout/Screen';
import { EmptyState } from '../../ui/query/EmptyState';
import { PagedList } from '../../ui/query/PagedList';
import { useHasAccess } from '../companies/companyContext';
import { PeriodRow } from './periods/PeriodRow';
import { usePeriods } from './periods/queries';

export function PayrollScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createAction = {
    isDisabled: !useHasAccess({ payroll: 'write' }),
    onPress: () => navigation.navigate('PayrollPeriodForm'),
  };

  return (
    <Screen
      title={t('common.sections.Payroll')}
      actions={
        <>
          <IconButton
            icon="dots-vertical"
            label={t('payroll.tools.title')}
            onPress={() => navigation.navigate('PayrollTools')}
          />
          <IconButton icon="plus" label={t('payroll.periods.new')} {...createAction} />
        </>
      }
    >
      <PagedList
        query={usePeriods()}
        renderRow={(period) => <PeriodRow period={period} />}
        emptyState={
          <EmptyState
            icon="cash-multiple"
            title={t('payroll.periods.emptyTitle')}
            message={t('payroll.periods.emptyMessage')}
            action={{ label: t('payroll.periods.createFirst'), ...createAction }}
          />
        }
      />
    </Screen>
  );
}
