import {
  creditExclusions,
  incomeFigures,
  type VatReturn,
} from '@workforce/domain/compliance/vat/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { QueryView } from '../../../ui/query/QueryView';
import { MonthSelector } from '../MonthSelector';
import { CalculationSection } from './CalculationSection';
import { FigureSection } from './FigureSection';
import { LeftOutNotice } from './LeftOutNotice';
import { useVatReturn } from './queries';
import { ResultSection } from './ResultSection';
import { UnpaidPueNotices } from './UnpaidPueNotices';

function VatReturnSections({ vatReturn }: { vatReturn: VatReturn }): ReactNode {
  const { t } = useTranslation();
  const { month, figures, creditablePercentage } = vatReturn;
  const prorationNote = t('compliance.vat.proration', { creditablePercentage });
  return (
    <>
      <ResultSection vatReturn={vatReturn} />
      <LeftOutNotice month={month} count={vatReturn.leftOutCount} />
      <UnpaidPueNotices vatReturn={vatReturn} />
      <CalculationSection vatReturn={vatReturn} />
      <FigureSection
        title={t('compliance.vat.withholdings')}
        footnote={t('compliance.vat.withholdingsHint')}
        names={['withheldFromSuppliers', 'deferredCredit']}
        month={month}
        figures={figures}
      />
      <FigureSection
        title={t('compliance.vat.notCreditable')}
        footnote={figures.exemptShare === '0.00' ? undefined : prorationNote}
        names={[...creditExclusions, 'exemptShare']}
        month={month}
        figures={figures}
      />
      <FigureSection
        title={t('compliance.vat.income')}
        names={incomeFigures}
        month={month}
        figures={figures}
      />
    </>
  );
}

export function VatReturnScreen({ route, navigation }: ScreenProps<'VatReturn'>): ReactNode {
  const { t } = useTranslation();
  const query = useVatReturn(route.params.month);
  return (
    <Screen title={t('compliance.vat.title')}>
      <MonthSelector
        month={route.params.month}
        onChange={(month) => navigation.setParams({ month })}
      />
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query}>
          {(vatReturn) => <VatReturnSections vatReturn={vatReturn} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
