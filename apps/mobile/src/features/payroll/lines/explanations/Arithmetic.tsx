import type { Concept } from '@workforce/domain/payroll/items/concepts';
import type { Facts, PartName } from '@workforce/domain/payroll/items/facts';
import type { ReactNode } from 'react';
import { AppText } from '../../../../ui/AppText';
import { formatArithmetic } from './formulas';
import { useFactFormatter } from './useFactFormatter';

export function Arithmetic({ name, facts }: { name: Concept | PartName; facts: Facts }): ReactNode {
  const text = formatArithmetic(name, facts, useFactFormatter());
  return text && <AppText>{text}</AppText>;
}
