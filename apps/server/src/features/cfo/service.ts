import type { CfoDashboard, InvoicedRankings } from '@workforce/domain/cfo/schemas';
import { getCashFigures } from './cash/figureRepository';
import { getInvoiceFigures } from './invoices/figureRepository';
import type { ScopeContext } from './scope';

export async function getCfoDashboard(context: ScopeContext): Promise<CfoDashboard> {
  const { issued, received } = await getInvoiceFigures(context, 'open');
  const cashFigures = await getCashFigures(context);
  return { asOf: context.asOf, receivables: issued, payables: received, ...cashFigures };
}

export async function getInvoicedRankings(context: ScopeContext): Promise<InvoicedRankings> {
  const { issued, received } = await getInvoiceFigures(context, 'invoiced');
  return { customers: issued, suppliers: received };
}
