import type { VatReturn } from '@workforce/domain/compliance/vat/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/layout/Section';
import { MoneyText } from '../../../ui/MoneyText';
import { getMainFigure } from './getMainFigure';

export function ResultSection({ vatReturn }: { vatReturn: VatReturn }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { payableAmount, roundedPayableAmount, roundedWithheldAmount } = vatReturn;
  const mainFigure = getMainFigure(vatReturn);
  return (
    <Section>
      <AmountGroup>
        <AppText variant="label">{t(`compliance.vat.${mainFigure.kind}`)}</AppText>
        <MoneyText variant="figure" amount={mainFigure.amount} />
        {payableAmount !== roundedPayableAmount && (
          <AppText variant="secondary">
            {t('compliance.vat.rounded', { amount: formatMoney(payableAmount) })}
          </AppText>
        )}
        {mainFigure.kind === 'credit' && (
          <AppText variant="secondary">{t('compliance.vat.creditHint')}</AppText>
        )}
      </AmountGroup>
      {roundedWithheldAmount !== '0.00' && (
        <AmountGroup>
          <AmountLine label={t('compliance.vat.withheldPayable')} amount={roundedWithheldAmount} />
        </AmountGroup>
      )}
    </Section>
  );
}
