import { diotFigures, type DiotReturn } from '@workforce/domain/compliance/diot/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { Notice } from '../../../ui/Notice';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { MonthSelector } from '../MonthSelector';
import { FigureSection } from '../vat/FigureSection';
import { LeftOutNotice } from '../vat/LeftOutNotice';
import { DiotSupplierRow } from './DiotSupplierRow';
import { useDiotReturn, useDiotSuppliers, useShareDiotFile } from './queries';

function DiotSummary({ month, figures, incompleteCount, leftOutCount }: DiotReturn): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {incompleteCount > 0 && (
        <Notice
          tone="warning"
          message={t('compliance.diot.incomplete', { count: incompleteCount })}
        />
      )}
      <LeftOutNotice month={month} count={leftOutCount} />
      <FigureSection
        footnote={t('compliance.diot.totalsHint')}
        names={diotFigures}
        month={month}
        figures={figures}
      />
    </>
  );
}

export function DiotScreen({ route, navigation }: ScreenProps<'Diot'>): ReactNode {
  const { month } = route.params;
  const { t } = useTranslation();
  const diotQuery = useDiotReturn(month);
  const suppliersQuery = useDiotSuppliers(month);
  const shareFile = useShareDiotFile(month);
  const { supplierCount = 0, incompleteCount = 0 } = getVisibleData(diotQuery) ?? {};

  const incompleteGroup = { key: 'incomplete', title: t('compliance.diot.incompleteGroup') };
  const completeGroup = {
    key: 'complete',
    title: t('compliance.diot.supplierCount', { count: supplierCount - incompleteCount }),
  };

  return (
    <Screen
      title={t('compliance.diot.title')}
      footer={
        <Button
          icon="share-variant-outline"
          label={t('compliance.diot.share')}
          isDisabled={supplierCount === 0 || incompleteCount > 0}
          requiresConnection
          onPress={shareFile}
        />
      }
    >
      <MonthSelector month={month} onChange={(month) => navigation.setParams({ month })} />
      <QueryView query={diotQuery}>
        {(diot) => (
          <PagedList
            key={month}
            query={suppliersQuery}
            header={<DiotSummary {...diot} />}
            getGroup={({ missingFields }) =>
              missingFields.length > 0 ? incompleteGroup : completeGroup
            }
            renderRow={(supplier) => (
              <DiotSupplierRow
                supplier={supplier}
                onPress={() => navigation.navigate('DiotSupplier', { month, supplier })}
              />
            )}
            emptyState={
              <EmptyState
                icon="truck-outline"
                title={t('compliance.diot.noSuppliers')}
                message={t('compliance.vat.noPaymentsHint')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
