import { getBankCode } from '../../../treasury/banks';
import { banamexLayout } from './banamex';
import { banorteLayout } from './banorte';
import { bbvaLayout } from './bbva';
import type { Layout } from './layout';
import { santanderLayout } from './santander';

export const layoutNames = ['bbva', 'banorte', 'santander', 'banamex'] as const;
export type LayoutName = (typeof layoutNames)[number];

export const layouts: Record<LayoutName, Layout> = {
  bbva: bbvaLayout,
  banorte: banorteLayout,
  santander: santanderLayout,
  banamex: banamexLayout,
};

export function findLayoutName(debitClabe: string): LayoutName | null {
  return layoutNames.find((name) => layouts[name].bankCode === getBankCode(debitClabe)) ?? null;
}
