import type { LocalDate } from '../../calendar';
import { listUnfiledObligations, type TaxCalendar } from '../../compliance/calendar/obligations';
import type { InvoiceDirection } from '../../invoices/schemas';
import { negateAmount, type DecimalValue } from '../../money';
import type { DateRange } from '../../payroll/frequency';
import { getUnpaidNet, type Payroll } from './payrollSchedule';
import { estimateObligation, payrollObligationKinds } from './payrollTaxes';
import type { PeriodTotals } from './periodTotals';
import type { CompanyItem, InvoiceItem } from './schemas';

/** What is open and unreserved of the invoices with one due date. */
export interface DueDateTotal {
  direction: InvoiceDirection;
  dueDate: LocalDate;
  isIntercompany: boolean;
  amount: string;
  invoiceCount: number;
}

export interface ApprovedDisbursement {
  id: string;
  payee: string;
  amount: string;
  /** Whether all that it pays are invoices of another company in the forecast. */
  isIntercompany: boolean;
}

/** A bank transaction that is dated after today. Its `amount` is negative when money leaves. */
export interface PostdatedTransaction {
  id: string;
  date: LocalDate;
  name: string | null;
  amount: string;
}

/** What the forecast reads of one company, in MXN. */
export interface CompanyInput {
  companyId: string;
  companyName: string;
  hasBankAccount: boolean;
  balance: string;
  invoiceTotals: DueDateTotal[];
  disbursements: ApprovedDisbursement[];
  transactions: PostdatedTransaction[];
  unconvertedCount: number;
  periods: PeriodTotals[];
  calendar: TaxCalendar;
}

type CompanyOutflow = Pick<CompanyItem, 'id' | 'companyId' | 'companyName' | 'date' | 'amount'>;

/** An overdue supplier invoice counts today, and an overdue customer invoice not at all. */
export function listInvoiceItems(invoiceTotals: DueDateTotal[], today: LocalDate): InvoiceItem[] {
  return invoiceTotals.flatMap(({ direction, dueDate, amount, invoiceCount }): InvoiceItem[] => {
    const item = { id: `${direction}/${dueDate}`, date: dueDate, amount, invoiceCount };
    if (direction === 'issued') return dueDate < today ? [] : [{ ...item, kind: 'receivables' }];

    const payable = { ...item, amount: negateAmount(amount) };
    return [
      dueDate < today
        ? { ...payable, kind: 'overduePayables', date: today }
        : { ...payable, kind: 'payables' },
    ];
  });
}

/** Every item other than invoices. What is late counts on the first day of `range`. */
export function listCompanyItems(
  input: CompanyInput,
  payrolls: Payroll[],
  range: DateRange,
): CompanyItem[] {
  const { companyId, companyName, calendar } = input;
  const createOutflow = (id: string, dueDate: LocalDate, amount: DecimalValue): CompanyOutflow => ({
    id: `${companyId}/${id}`,
    companyId,
    companyName,
    date: dueDate < range.start ? range.start : dueDate,
    amount: negateAmount(amount),
  });

  const items: CompanyItem[] = [
    ...input.transactions.map(({ id, date, name, amount }) => ({
      ...createOutflow(`transaction/${id}`, date, negateAmount(amount)),
      kind: 'transaction' as const,
      transactionId: id,
      name,
    })),
    ...input.disbursements.map(({ id, payee, amount }) => ({
      ...createOutflow(id, range.start, amount),
      kind: 'disbursement' as const,
      disbursementId: id,
      payee,
    })),
    ...payrolls.map((payroll) => ({
      ...createOutflow(
        `${payroll.id}/${payroll.start}`,
        payroll.paymentDate,
        getUnpaidNet(payroll, calendar.today),
      ),
      kind: 'payroll' as const,
      periodKind: payroll.kind,
      payGroupName: payroll.payGroupName,
      start: payroll.start,
      end: payroll.end,
      periodId: payroll.id,
      isRepeated: payroll.isRepeated,
    })),
    ...listUnfiledObligations(calendar, range.end, payrollObligationKinds).map((obligation) => ({
      ...createOutflow(
        obligation.id,
        obligation.dueDate,
        estimateObligation(obligation, payrolls, calendar.taxpayer),
      ),
      kind: 'obligation' as const,
      obligation,
    })),
  ];
  return items.filter(({ date, amount }) => date <= range.end && amount !== '0.00');
}
