import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { DoneLine } from './DoneLine';
import { PendingLine } from './PendingLine';
import { useLine } from './queries';

export function LineScreen({ route }: ScreenProps<'StatementLine'>): ReactNode {
  const { line: listedLine, currency } = route.params;
  // Only the list has the suggestion.
  const line = { ...listedLine, ...useLine(listedLine.id).data };
  return line.status === 'pending' ? (
    <PendingLine line={line} currency={currency} />
  ) : (
    <DoneLine line={line} currency={currency} />
  );
}
