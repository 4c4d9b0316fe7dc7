import { useNavigation } from '@react-navigation/native';
import type { ComplianceSummary } from '@workforce/domain/compliance/summarySchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/layout/Row';
import { Section } from '../../ui/layout/Section';
import { MoneyText } from '../../ui/MoneyText';
import { StatusChip } from '../../ui/StatusChip';
import { useMonthName } from './useMonthName';
import { getMainFigure } from './vat/getMainFigure';

/** The VAT return and the DIOT that are to be filed next. */
export function ReturnsSection({ vatReturn, diotMonth }: ComplianceSummary): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { month, leftOutCount, unpaidPueCounts } = vatReturn;
  const vatMonthName = useMonthName(month);
  const diotMonthName = useMonthName(diotMonth);
  const mainFigure = getMainFigure(vatReturn);
  const warningCount = leftOutCount + unpaidPueCounts.issued + unpaidPueCounts.received;

  return (
    <Section title={t('compliance.returns')}>
      <Row
        icon="percent-outline"
        title={t(`compliance.vat.${mainFigure.kind}`)}
        subtitle={vatMonthName}
        onPress={() => navigation.navigate('VatReturn', { month })}
      >
        <MoneyText variant="title" amount={mainFigure.amount} />
        {warningCount > 0 && (
          <StatusChip
            tone="warning"
            icon="alert-outline"
            label={t('compliance.vat.warningCount', { count: warningCount })}
          />
        )}
      </Row>
      <Row
        icon="file-upload-outline"
        title={t('compliance.diot.title')}
        subtitle={diotMonthName}
        onPress={() => navigation.navigate('Diot', { month: diotMonth })}
      />
    </Section>
  );
}
