import type { FigureFilter } from '@workforce/domain/cfo/listSchemas';
import type { Ranking } from '@workforce/domain/cfo/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { AmountRow } from '../AmountRow';
import { useDisplayCurrency } from '../displayCurrency';
import { ShareBar } from './ShareBar';
import { useOpenFigure } from './useOpenFigure';

interface RankingSectionProps {
  filter: Omit<FigureFilter, 'category'>;
  ranking: Ranking;
}

export function RankingSection({ filter, ranking }: RankingSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useDisplayCurrency();
  const openInvoices = useOpenFigure(filter);
  const { topCounterparties, total } = ranking;
  return (
    <Section title={t(`cfo.rankings.${filter.direction}`)}>
      <View>
        {topCounterparties.map(({ counterpartyKey, name, amount }) => (
          <AmountRow
            key={counterpartyKey}
            title={name}
            formattedAmount={formatAmount(amount)}
            onPress={() => openInvoices(name, { counterpartyKey })}
          >
            <ShareBar amount={amount} total={total} />
          </AmountRow>
        ))}
        {topCounterparties.length === 0 && <Row tone="neutral" title={t('cfo.noInvoices')} />}
      </View>
    </Section>
  );
}
