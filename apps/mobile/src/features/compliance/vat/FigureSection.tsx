import type { Month } from '@workforce/domain/compliance/months';
import type { VatFigure } from '@workforce/domain/compliance/vat/schemas';
import type { ReactNode } from 'react';
import { Section } from '../../../ui/layout/Section';
import { FigureRow } from './FigureRow';

interface FigureSectionProps<Figure extends VatFigure> {
  title?: string;
  footnote?: string;
  month: Month;
  counterpartyKey?: string;
  names: readonly Figure[];
  figures: Record<NoInfer<Figure>, string>;
}

/** A row for each of `names` that is not zero. Without any, it renders nothing. */
export function FigureSection<Figure extends VatFigure>(
  props: FigureSectionProps<Figure>,
): ReactNode {
  const { title, footnote, names, figures, ...selection } = props;
  const visibleNames = names.filter((name) => figures[name] !== '0.00');
  if (visibleNames.length === 0) return null;
  return (
    <Section title={title} footnote={footnote}>
      {visibleNames.map((name) => (
        <FigureRow key={name} {...selection} figure={name} amount={figures[name]} />
      ))}
    </Section>
  );
}
