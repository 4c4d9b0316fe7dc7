import { serializeMoney, sumValues } from '@workforce/domain/money';
import type { Concept } from '@workforce/domain/payroll/items/concepts';
import type { PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { SearchField } from '../../../ui/SearchField';
import { usePeriod } from '../periods/queries';
import { usePeriodTitle } from '../periods/usePeriodTitle';
import { AmountRow } from './AmountRow';
import { useLines } from './queries';

function sumConceptItems({ items }: PayrollLine, concept: Concept): string {
  const conceptItems = items.filter((item) => item.concept === concept);
  return serializeMoney(sumValues(conceptItems.map(({ amount }) => amount)));
}

/** The amounts that a period's total of one concept is the sum of. */
export function ConceptLinesScreen(props: ScreenProps<'PayrollConceptLines'>): ReactNode {
  const { route, navigation } = props;
  const { periodId, concept } = route.params;
  const { t } = useTranslation();
  const formatTitle = usePeriodTitle();
  const [search, setSearch] = useState('');
  const period = usePeriod(periodId).data;

  return (
    <Screen title={t(`payroll.concepts.${concept}`)} subtitle={period && formatTitle(period)}>
      <Toolbar>
        <SearchField placeholder={t('payroll.lines.searchHint')} onSearch={setSearch} />
      </Toolbar>
      <PagedList
        query={useLines(periodId, { search, concept })}
        renderRow={(line) => (
          <AmountRow
            label={line.employeeName}
            amount={sumConceptItems(line, concept)}
            onPress={() => navigation.navigate('PayrollLine', { line })}
          />
        )}
        emptyState={<NoResults />}
      />
    </Screen>
  );
}
