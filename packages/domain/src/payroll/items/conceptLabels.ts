import type { Labels } from '../../language';
import type { PeriodKind } from '../periodSchemas';
import type { Concept, ItemKind } from './concepts';

export const conceptLabels: Labels<Concept> = {
  wage: { en: 'Wages', es: 'Sueldo' },
  doubleOvertime: { en: 'Double overtime', es: 'Horas extra dobles' },
  tripleOvertime: { en: 'Triple overtime', es: 'Horas extra triples' },
  restDayWork: { en: 'Rest day worked', es: 'Descanso laborado' },
  holidayWork: { en: 'Holiday worked', es: 'Día festivo laborado' },
  sundayPremium: { en: 'Sunday premium', es: 'Prima dominical' },
  vacationPremium: { en: 'Vacation premium', es: 'Prima vacacional' },
  retroactivePay: { en: 'Retroactive pay', es: 'Pago retroactivo' },
  bonus: { en: 'Bonus', es: 'Bono' },
  commission: { en: 'Commissions', es: 'Comisiones' },
  punctualityBonus: { en: 'Punctuality bonus', es: 'Premio de puntualidad' },
  attendanceBonus: { en: 'Attendance bonus', es: 'Premio de asistencia' },
  dailyAllowance: { en: 'Daily allowance', es: 'Compensación diaria' },
  transport: { en: 'Transport allowance', es: 'Ayuda para transporte' },
  groceryVouchers: { en: 'Grocery vouchers', es: 'Vales de despensa' },
  welfare: { en: 'Welfare benefits', es: 'Previsión social' },
  savingsFund: { en: 'Savings fund', es: 'Fondo de ahorro' },
  aguinaldo: { en: 'Aguinaldo', es: 'Aguinaldo' },
  ptu: { en: 'Profit sharing (PTU)', es: 'Reparto de utilidades (PTU)' },
  vacationPayout: { en: 'Unused vacation', es: 'Vacaciones no disfrutadas' },
  seniorityPremium: { en: 'Seniority premium', es: 'Prima de antigüedad' },
  threeMonthsIndemnity: { en: 'Three-month indemnity', es: 'Indemnización de tres meses' },
  serviceIndemnity: {
    en: 'Indemnity for years of service',
    es: 'Indemnización por años de servicio',
  },
  separationPayment: { en: 'Separation payment', es: 'Gratificación por separación' },
  reimbursement: { en: 'Reimbursement', es: 'Reembolso' },
  isrCredit: { en: 'ISR credit', es: 'ISR a favor' },
  imssRefund: { en: 'IMSS refund', es: 'Devolución de IMSS' },
  infonavitRefund: { en: 'INFONAVIT refund', es: 'Devolución de INFONAVIT' },
  paidInVouchers: { en: 'Paid in vouchers', es: 'Pagado en vales' },
  employerSavingsDeposit: {
    en: 'Savings fund, employer deposit',
    es: 'Fondo de ahorro de la empresa',
  },
  unworkedTime: { en: 'Time not worked', es: 'Tiempo no laborado' },
  overpayment: { en: 'Overpayment', es: 'Pago en exceso' },
  isr: { en: 'ISR', es: 'ISR' },
  annualIsr: { en: 'Annual ISR adjustment', es: 'ISR por ajuste anual' },
  priorYearIsr: { en: 'ISR of the previous year', es: 'ISR del ejercicio anterior' },
  imss: { en: 'IMSS', es: 'IMSS' },
  alimony: { en: 'Alimony', es: 'Pensión alimenticia' },
  infonavit: { en: 'INFONAVIT', es: 'INFONAVIT' },
  fonacot: { en: 'FONACOT', es: 'FONACOT' },
  unionDues: { en: 'Union dues', es: 'Cuota sindical' },
  wageAdvance: { en: 'Wage advance', es: 'Anticipo de sueldo' },
  loan: { en: 'Company loan', es: 'Préstamo de la empresa' },
  damages: { en: 'Errors, losses or damage', es: 'Errores, pérdidas o averías' },
  savingsBank: { en: 'Savings bank', es: 'Caja de ahorro' },
  employeeSavingsDeposit: {
    en: 'Savings fund, employee deposit',
    es: 'Fondo de ahorro del empleado',
  },
};

export const itemKindLabels: Labels<ItemKind> = {
  earning: { en: 'Earnings', es: 'Percepciones' },
  otherPayment: { en: 'Other payments', es: 'Otros pagos' },
  deduction: { en: 'Deductions', es: 'Deducciones' },
};

export const periodKindLabels: Labels<PeriodKind> = {
  ordinary: { en: 'Regular payroll', es: 'Nómina ordinaria' },
  aguinaldo: { en: 'Aguinaldo', es: 'Aguinaldo' },
  ptu: { en: 'Profit sharing (PTU)', es: 'Reparto de utilidades (PTU)' },
  settlement: { en: 'Final settlement', es: 'Finiquito' },
  supplement: { en: 'Supplementary pay', es: 'Pago complementario' },
};
