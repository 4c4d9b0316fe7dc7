import type { Concept } from '@workforce/domain/payroll/items/concepts';

/** Each concept's rule, in words that the employee understands. */
export const en: Record<Concept, string> = {
  wage: 'The days to pay, times the daily wage. Rest days, holidays and vacation are paid. Absences and sick leave are not.',
  doubleOvertime: "A week's first hours of overtime are paid at twice the hourly wage.",
  tripleOvertime: "Overtime beyond the week's limit is paid at three times the hourly wage.",
  restDayWork: 'Working on a rest day pays two daily wages, on top of the normal one.',
  holidayWork: 'Working on a holiday pays twice the wage for that time, on top of the normal one.',
  sundayPremium: "Each Sunday worked adds a percentage of that day's wage.",
  vacationPremium: 'A percentage of the wage for the days of vacation.',
  retroactivePay:
    'The wage or attendance of an approved period was corrected. This is the difference still owed.',
  bonus: 'A bonus that the company grants.',
  commission: 'The commissions that the company recorded for this payment.',
  punctualityBonus: 'A bonus that the company grants for arriving on time.',
  attendanceBonus: 'A bonus that the company grants for not missing work.',
  dailyAllowance: 'A fixed amount for each day paid.',
  transport: 'Help from the company with the cost of getting to work.',
  groceryVouchers: 'Handed over as vouchers and not as money, so they also appear as a deduction.',
  welfare: 'A benefit that the company grants for the well-being of its staff.',
  savingsFund:
    "The company's contribution. It goes into the fund, so it also appears as a deduction.",
  aguinaldo:
    'The yearly bonus: at least 15 days of wage, in proportion to the days worked in the year.',
  ptu: "A share of the company's profit. Half of the fund is shared by days worked, and half by wages earned.",
  vacationPayout: 'The days of vacation that were earned and not taken, times the daily wage.',
  seniorityPremium:
    '12 days of wage for each year of service. The wage counts up to twice the minimum wage.',
  threeMonthsIndemnity: '90 days of the integrated wage, which includes benefits.',
  serviceIndemnity:
    'Days of the integrated wage for the time served: 20 for each year, or what the law sets for a fixed-term contract.',
  separationPayment: 'An additional amount, agreed when the employment ended.',
  reimbursement: 'Money paid back for an expense. It is not income, and pays no tax.',
  isrCredit:
    "More ISR was withheld over the year than was due. It comes back in each payslip, up to that payslip's ISR.",
  imssRefund: 'An earlier payslip withheld more IMSS than was due, and it comes back here.',
  infonavitRefund:
    'An earlier payslip withheld more for the credit than was due, and it comes back here.',
  paidInVouchers: 'The part of the pay that is handed over as vouchers and not as money.',
  employerSavingsDeposit: "The company's contribution, which goes into the savings fund.",
  unworkedTime:
    'An approved period paid time that was later recorded as not worked. This takes the difference back.',
  overpayment: 'More was paid earlier than was owed. This takes the difference back.',
  isr: 'The income tax that the company withholds and pays to SAT. It is calculated on the taxable part of the pay.',
  annualIsr: "The whole year's tax came to more than was withheld. This covers the difference.",
  priorYearIsr: "Last year's tax came to more than was withheld. This covers the difference.",
  imss: "The employee's share of social security. Each insurance is a percentage of the contribution base (SBC), for each day covered.",
  alimony:
    'Withheld by order of a judge. A percentage is taken of the earnings after ISR and IMSS.',
  infonavit: 'The payment of the housing credit, as the notice from INFONAVIT sets it.',
  fonacot: 'The payment of a FONACOT credit.',
  unionDues: 'The dues that the company hands over to the union.',
  wageAdvance: 'Pays back wages that were received in advance.',
  loan: 'An installment of a loan from the company, without interest.',
  damages: 'Pays back an error, a loss or damage, as agreed with the company.',
  savingsBank: 'The contribution to the savings bank that the employee agreed to.',
  employeeSavingsDeposit: "The employee's contribution to the fund, equal to the company's.",
};

export const es: typeof en = {
  wage: 'Los días por pagar, por el salario diario. Se pagan los descansos, los festivos y las vacaciones; las faltas y las incapacidades no.',
  doubleOvertime: 'Las primeras horas extra de la semana se pagan al doble del salario por hora.',
  tripleOvertime: 'Las horas extra que pasan del límite de la semana se pagan al triple.',
  restDayWork: 'Trabajar en día de descanso paga dos salarios diarios, además del normal.',
  holidayWork: 'Trabajar en día festivo paga el doble por ese tiempo, además del salario normal.',
  sundayPremium: 'Cada domingo trabajado agrega un porcentaje del salario de ese día.',
  vacationPremium: 'Un porcentaje del salario de los días de vacaciones.',
  retroactivePay:
    'Se corrigió el salario o la asistencia de un periodo ya aprobado. Esta es la diferencia que faltaba pagar.',
  bonus: 'Un bono que otorga la empresa.',
  commission: 'Las comisiones que la empresa registró para este pago.',
  punctualityBonus: 'Un premio que otorga la empresa por llegar a tiempo.',
  attendanceBonus: 'Un premio que otorga la empresa por no faltar.',
  dailyAllowance: 'Un importe fijo por cada día pagado.',
  transport: 'Un apoyo de la empresa para el traslado al trabajo.',
  groceryVouchers: 'Se entregan en vales y no en dinero; por eso también aparecen como deducción.',
  welfare: 'Una prestación que otorga la empresa para el bienestar de su personal.',
  savingsFund:
    'La aportación de la empresa. Se deposita en el fondo; por eso también aparece como deducción.',
  aguinaldo: 'Al menos 15 días de salario al año, en proporción a los días trabajados.',
  ptu: 'Una parte de las utilidades de la empresa. La mitad se reparte por días trabajados y la otra mitad por salarios ganados.',
  vacationPayout: 'Los días de vacaciones ganados y no tomados, por el salario diario.',
  seniorityPremium:
    '12 días de salario por cada año de servicio. El salario cuenta hasta el doble del mínimo.',
  threeMonthsIndemnity: '90 días de salario integrado, que incluye las prestaciones.',
  serviceIndemnity:
    'Días de salario integrado por el tiempo de servicio: 20 por año, o los que marca la ley para un contrato por tiempo determinado.',
  separationPayment: 'Un importe adicional, acordado al terminar la relación de trabajo.',
  reimbursement: 'La devolución de un gasto. No es ingreso y no paga impuesto.',
  isrCredit:
    'En el año se retuvo más ISR del que correspondía. Se devuelve en cada recibo, hasta el ISR de ese recibo.',
  imssRefund: 'En un recibo anterior se retuvo más IMSS del que correspondía, y aquí se devuelve.',
  infonavitRefund: 'En un recibo anterior se descontó de más para el crédito, y aquí se devuelve.',
  paidInVouchers: 'La parte del pago que se entrega en vales y no en dinero.',
  employerSavingsDeposit: 'La aportación de la empresa, que se deposita en el fondo de ahorro.',
  unworkedTime:
    'Un periodo ya aprobado pagó tiempo que después se registró como no trabajado. Aquí se descuenta la diferencia.',
  overpayment: 'Antes se pagó más de lo que correspondía. Aquí se descuenta la diferencia.',
  isr: 'El impuesto que la empresa retiene y entrega al SAT. Se calcula sobre la parte gravada del pago.',
  annualIsr:
    'El impuesto de todo el año resultó mayor que lo retenido. Aquí se cubre la diferencia.',
  priorYearIsr:
    'El impuesto del año pasado resultó mayor que lo retenido. Aquí se cubre la diferencia.',
  imss: 'La cuota del trabajador al Seguro Social. Cada seguro es un porcentaje del salario base de cotización (SBC) por cada día cotizado.',
  alimony:
    'Se retiene por orden de un juez. Un porcentaje se toma de las percepciones después del ISR y el IMSS.',
  infonavit: 'El pago del crédito de vivienda, como lo indica el aviso de retención del INFONAVIT.',
  fonacot: 'El pago de un crédito FONACOT.',
  unionDues: 'La cuota que la empresa entrega al sindicato.',
  wageAdvance: 'La devolución de un sueldo que se recibió por adelantado.',
  loan: 'Un abono a un préstamo de la empresa, sin intereses.',
  damages: 'El pago de un error, una pérdida o una avería, según lo acordado con la empresa.',
  savingsBank: 'La aportación a la caja de ahorro que aceptó el trabajador.',
  employeeSavingsDeposit: 'La aportación del trabajador al fondo, igual a la de la empresa.',
};
