import { sumValues } from '../../money';
import { figureNames, openingFigures, type FigureName } from './figures';
import type { OpeningPlan } from './planRow';
import type { Opening, OpeningImport } from './schemas';
import type { ResolvedOpening } from './types';

const unsummableNames: FigureName[] = ['registeredSbc', 'monthTaxDays', 'bimesterWageDays'];

export function sumFigures(plans: OpeningPlan[]): OpeningImport['totals'] {
  return figureNames.flatMap((name) => {
    const values = plans.flatMap(({ opening }) => opening.givenFigures[name] ?? []);
    if (values.length === 0 || unsummableNames.includes(name)) return [];
    return { name, value: sumValues(values).toFixed(openingFigures[name].unit ? 0 : 2) };
  });
}

export function describeOpening({ asOf, figures, givenFigures }: ResolvedOpening): Opening {
  return {
    asOf,
    figures: figureNames.flatMap((name) => {
      const value = figures[name];
      return value === undefined ? [] : { name, value, isDerived: !(name in givenFigures) };
    }),
  };
}
