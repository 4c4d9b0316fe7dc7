import type { PartName } from '@workforce/domain/payroll/items/facts';

/** The parts whose label and figures say everything. */
const selfEvidentParts = ['wageInForce', 'week', 'revisedPeriod'] as const;
type DescribedPart = Exclude<PartName, (typeof selfEvidentParts)[number]>;

export function isDescribedPart(name: PartName): name is DescribedPart {
  return !selfEvidentParts.some((partName) => partName === name);
}

export const en: Record<DescribedPart, string> = {
  tax: "The income falls in one row of SAT's table. The tax is that row's fixed fee, plus its rate on what exceeds its lower limit.",
  subsidyApplied:
    'Government support for lower incomes. It reduces the tax, at most to zero, and the rest is not paid out.',
  subsidyReversed:
    "The month's income ended above the limit, so the subsidy of its earlier payslips is taken back.",
  withheldEarlier:
    'The tax is that of the whole month, so what its earlier payslips withheld is subtracted.',
  severanceTax:
    'Severance pay is taxed apart, at the rate of the last monthly wage, or by the table if it is less than that wage (LISR art. 95).',
  taxWithPayment: "The table's tax on a month's wage plus this payment.",
  taxOnWage: "The tax on the month's wage alone, which the regular payslips withhold.",
  taxAtRate: 'The taxable part of the payment, at the rate that it adds to the wage.',
  shareByDays: "Half of the fund, in proportion to the days worked out of everyone's.",
  shareByWages: "The other half, in proportion to the wages earned out of everyone's.",
  excessOverPtuCap:
    "The share is at most three months' wage or the average of the last three years, whichever is higher.",
  excessOver3Uma: 'For medical care. Only the part of the SBC above 3 UMA counts.',
  cashBenefits: 'For the pay during sick leave and maternity.',
  pensionersMedical: 'For the medical care of those who have retired.',
  disabilityAndLife: 'For a pension after a disability or a death.',
  oldAge: "Goes to the employee's retirement account (Afore).",
  creditPayment: 'The share of the credit that falls on these days.',
  excessOverCap: 'At the minimum wage, the credit takes at most 20% of the wage (LFT art. 97-III).',
  damageInsurance: 'Insures the home. It is charged once every two months.',
};

export const es: typeof en = {
  tax: 'El ingreso cae en un renglón de la tarifa del SAT. El impuesto es la cuota fija de ese renglón, más su porcentaje sobre lo que excede al límite inferior.',
  subsidyApplied:
    'Un apoyo del gobierno para los ingresos más bajos. Reduce el impuesto, a lo más hasta cero; lo que sobra no se entrega.',
  subsidyReversed:
    'El ingreso del mes terminó arriba del límite, así que se devuelve el subsidio de los recibos anteriores.',
  withheldEarlier:
    'El impuesto es el de todo el mes, así que se resta lo retenido en sus recibos anteriores.',
  severanceTax:
    'Los pagos por separación se gravan aparte, a la tasa del último sueldo mensual, o con la tarifa si son menores que ese sueldo (LISR art. 95).',
  taxWithPayment: 'El impuesto de la tarifa sobre el sueldo de un mes más este pago.',
  taxOnWage:
    'El impuesto del sueldo del mes por sí solo, que se retiene en los recibos ordinarios.',
  taxAtRate: 'La parte gravada del pago, a la tasa que le agrega al sueldo.',
  shareByDays: 'La mitad del reparto, en proporción a los días trabajados entre los de todos.',
  shareByWages: 'La otra mitad, en proporción a los salarios ganados entre los de todos.',
  excessOverPtuCap:
    'El reparto llega hasta tres meses de salario o el promedio de los últimos tres años, lo que sea mayor.',
  excessOver3Uma: 'Para la atención médica. Solo cuenta la parte del SBC que pasa de 3 UMA.',
  cashBenefits: 'Para el pago de incapacidades por enfermedad y maternidad.',
  pensionersMedical: 'Para la atención médica de quienes ya se pensionaron.',
  disabilityAndLife: 'Para una pensión por invalidez o fallecimiento.',
  oldAge: 'Va a la cuenta de retiro del trabajador (Afore).',
  creditPayment: 'La parte del crédito que corresponde a estos días.',
  excessOverCap:
    'Con salario mínimo, el crédito toma a lo más el 20% del sueldo (LFT art. 97-III).',
  damageInsurance: 'Asegura la vivienda. Se cobra una vez por bimestre.',
};
