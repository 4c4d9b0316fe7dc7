import { selectLabels } from '@workforce/domain/language';
import { factLabels } from '@workforce/domain/payroll/items/factLabels';
import * as concepts from './conceptTranslations';
import * as parts from './partTranslations';

export const en = {
  concepts: concepts.en,
  parts: parts.en,
  facts: selectLabels(factLabels, 'en'),
  calculation: 'Calculation',
  rounded: 'Some figures are shown rounded. The calculation uses all their decimals.',
  sbc: 'The daily wage as IMSS counts it, with benefits added. IMSS and INFONAVIT are calculated on it. It is not an amount that is paid.',
  notes: {
    enteredDays: 'The payroll office entered the days by hand, in place of the calculated ones.',
    enteredAmount:
      'The payroll office entered this amount by hand, in place of the calculated one.',
    averageWage: 'The wage changed during the period, so the daily wage is an average.',
    restDayShare: 'An absence also takes away its share of the weekly rest days.',
    sickLeave: 'IMSS, and not the company, pays the benefit for sick leave.',
    isrAtMinimumWage: 'No ISR is withheld from someone who earns only the minimum wage.',
    imssAtMinimumWage: 'At the minimum wage, the company pays this share (LSS art. 36).',
    article174:
      'The payment is spread over twelve months. Its rate is the tax that one such portion adds to the monthly wage, divided by the portion (RLISR art. 174).',
    noSubsidy:
      'There is no employment subsidy, because the monthly income is above its limit. Until the month ends, that income is an estimate.',
    fonacotCap:
      'It was reduced: FONACOT takes at most 20% of the wage, or 10% at the minimum wage.',
    unionDuesCap: 'The law allows no union dues to be taken from the minimum wage.',
    debtsCap:
      'It was reduced: debts to the company together take at most 30% of what the wage exceeds the minimum by.',
    savingsBankCap:
      'It was reduced: the savings bank takes at most 30% of what the wage exceeds the minimum by.',
    insufficientPay: 'It was reduced, because the pay that was left did not cover all of it.',
    reducesTaxableIncome:
      'This money was taxed when it was paid, so it now lowers the base of ISR.',
  },
  exemptions: {
    none: 'All of it counts for ISR.',
    weekly:
      'Half is exempt, up to 5 UMA a week for overtime, rest days and holidays together. At the minimum wage all of it is. Hours beyond the legal limits are taxed (LISR art. 93-I).',
    sundayPremium: 'One UMA is exempt for each Sunday worked (LISR art. 93-XIV).',
    fifteenUma: 'Up to 15 UMA a year are exempt (LISR art. 93-XIV).',
    aguinaldo: 'Up to 30 UMA a year are exempt (LISR art. 93-XIV).',
    retroactivePay: 'It keeps the exemption that it would have had in its own period.',
    welfare: 'Exempt up to a yearly limit that depends on the wage (LISR art. 93-VIII).',
    savingsFund: 'Exempt up to 13% of the wage, and 1.3 annual UMA a year (LISR art. 93-XI).',
    severance:
      'Separation payments together are exempt up to 90 UMA for each year of service (LISR art. 93-XIII).',
  },
  uma: 'The UMA is an amount in pesos, updated each year, in which the law states its limits.',
  days_one: '{{days}} day',
  days_other: '{{days}} days',
  incomeTax: 'Income tax (ISR)',
  taxable: 'Taxable',
  exempt: 'Exempt',
  totals: {
    gross: 'Everything that is paid in this payslip, before deductions.',
    taxable: 'ISR is calculated only on the taxable part.',
    deductions:
      'Everything that is taken from the pay, in the order that the law sets. It is never more than the pay.',
    net: 'The money that is handed over: the total pay, less the deductions.',
  },
};

export const es: typeof en = {
  concepts: concepts.es,
  parts: parts.es,
  facts: selectLabels(factLabels, 'es'),
  calculation: 'Cálculo',
  rounded: 'Algunas cifras se muestran redondeadas. El cálculo usa todos sus decimales.',
  sbc: 'El salario diario como lo cuenta el IMSS, con las prestaciones incluidas. Sobre él se calculan el IMSS y el INFONAVIT. No es un importe que se pague.',
  notes: {
    enteredDays: 'El área de nómina capturó los días a mano, en lugar de los calculados.',
    enteredAmount: 'El área de nómina capturó este importe a mano, en lugar del calculado.',
    averageWage: 'El salario cambió durante el periodo, así que el salario diario es un promedio.',
    restDayShare: 'Una falta también descuenta su parte proporcional del séptimo día.',
    sickLeave: 'El subsidio por incapacidad lo paga el IMSS, no la empresa.',
    isrAtMinimumWage: 'A quien gana solo el salario mínimo no se le retiene ISR.',
    imssAtMinimumWage: 'Con salario mínimo, la empresa paga esta cuota (LSS art. 36).',
    article174:
      'El pago se reparte entre doce meses. Su porcentaje es el impuesto que una de esas partes agrega al sueldo mensual, dividido entre esa parte (RLISR art. 174).',
    noSubsidy:
      'No hay subsidio para el empleo, porque el ingreso mensual pasa del límite. Mientras no termina el mes, ese ingreso es estimado.',
    fonacotCap: 'Se redujo: FONACOT toma a lo más el 20% del sueldo, o el 10% con salario mínimo.',
    unionDuesCap: 'La ley no permite descontar cuota sindical del salario mínimo.',
    debtsCap:
      'Se redujo: las deudas con la empresa, juntas, toman a lo más el 30% de lo que el sueldo excede al mínimo.',
    savingsBankCap:
      'Se redujo: la caja de ahorro toma a lo más el 30% de lo que el sueldo excede al mínimo.',
    insufficientPay: 'Se redujo, porque el pago que quedaba no alcanzó para cubrirlo todo.',
    reducesTaxableIncome:
      'Este dinero pagó impuesto cuando se entregó; ahora baja la base del ISR.',
  },
  exemptions: {
    none: 'Todo el importe cuenta para el ISR.',
    weekly:
      'La mitad está exenta, hasta 5 UMA por semana entre horas extra, descansos y festivos. Con salario mínimo, todo. Las horas fuera de los límites de ley se gravan (LISR art. 93-I).',
    sundayPremium: 'Está exenta una UMA por cada domingo trabajado (LISR art. 93-XIV).',
    fifteenUma: 'Están exentas hasta 15 UMA al año (LISR art. 93-XIV).',
    aguinaldo: 'Están exentas hasta 30 UMA al año (LISR art. 93-XIV).',
    retroactivePay: 'Conserva la exención que habría tenido en su propio periodo.',
    welfare: 'Exento hasta un límite anual que depende del salario (LISR art. 93-VIII).',
    savingsFund: 'Exento hasta el 13% del sueldo y 1.3 UMA anuales por año (LISR art. 93-XI).',
    severance:
      'Los pagos por separación, juntos, están exentos hasta 90 UMA por año de servicio (LISR art. 93-XIII).',
  },
  uma: 'La UMA es un valor en pesos, que se actualiza cada año, con el que la ley fija sus límites.',
  days_one: '{{days}} día',
  days_other: '{{days}} días',
  incomeTax: 'Impuesto sobre la renta (ISR)',
  taxable: 'Gravado',
  exempt: 'Exento',
  totals: {
    gross: 'Todo lo que se paga en este recibo, antes de los descuentos.',
    taxable: 'El ISR se calcula solo sobre la parte gravada.',
    deductions:
      'Todo lo que se descuenta del pago, en el orden que marca la ley. Nunca es más que el pago.',
    net: 'El dinero que se entrega: el total de percepciones menos las deducciones.',
  },
};
