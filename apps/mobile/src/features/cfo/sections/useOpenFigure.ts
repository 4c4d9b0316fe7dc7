import { useNavigation } from '@react-navigation/native';
import type { FigureFilter } from '@workforce/domain/cfo/listSchemas';
import { use } from 'react';
import { UsdViewRateContext } from '../displayCurrency';

/** Returns a function that opens the invoices of `sectionFilter`, narrowed to those of one figure. */
export function useOpenFigure(
  sectionFilter: Omit<FigureFilter, 'category'>,
): (title: string, figureFilter?: Partial<FigureFilter>) => void {
  const navigation = useNavigation();
  const usdViewRate = use(UsdViewRateContext);
  return (title, figureFilter) => {
    const filter = { ...sectionFilter, category: 'counted' as const, ...figureFilter };
    navigation.navigate('FigureInvoices', { title, filter, usdViewRate });
  };
}
