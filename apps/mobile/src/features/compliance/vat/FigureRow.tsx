import { useNavigation } from '@react-navigation/native';
import type { Month } from '@workforce/domain/compliance/months';
import type { VatFigure } from '@workforce/domain/compliance/vat/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../AmountRow';

interface FigureRowProps {
  month: Month;
  figure: VatFigure;
  counterpartyKey?: string;
  amount: string;
  /** Defaults to the figure's name. */
  title?: string;
}

/** Opens the payments that the figure is the sum of. */
export function FigureRow({ amount, title, ...selection }: FigureRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AmountRow
      title={title ?? t(`compliance.vat.figures.${selection.figure}`)}
      amount={amount}
      onPress={() => navigation.navigate('VatPayments', selection)}
    />
  );
}
