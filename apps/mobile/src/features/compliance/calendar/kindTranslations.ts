export const en = {
  federalTaxes: {
    name: 'ISR, VAT and withholdings',
    description:
      'The ISR advance payment, VAT and the taxes withheld are paid to SAT by the 17th of the next month.',
  },
  diot: {
    name: 'DIOT',
    description:
      'The report of transactions with suppliers is sent to SAT by the last day of the next month.',
  },
  imss: {
    name: 'IMSS contributions',
    description:
      "The employer's and the employees' contributions are paid by the 17th of the next month.",
  },
  rcvAndInfonavit: {
    name: 'RCV and INFONAVIT',
    description:
      'Retirement, old age, housing contributions and credit deductions are paid by the 17th after each two-month period.',
  },
  isn: {
    name: 'State payroll tax (ISN)',
    description:
      "Each state sets its day of the next month. The calendar does not move it past non-business days, because the states' rules differ.",
  },
  icsoe: {
    name: 'ICSOE',
    description:
      'A REPSE provider reports its contracts to IMSS by the 17th of January, May and September.',
  },
  sisub: {
    name: 'SISUB',
    description:
      'A REPSE provider reports its contracts to INFONAVIT by the 17th of January, May and September.',
  },
  workRiskPremium: {
    name: 'Work-risk premium',
    description:
      'It is determined and sent to IMSS in February. If the premium does not change, no filing is required: mark it as filed.',
  },
  annualReturn: {
    name: 'Annual return',
    description: 'A company files by March 31, and an individual by April 30.',
  },
  ptu: {
    name: 'Profit sharing (PTU)',
    description: 'It is paid to the employees within 60 days after the annual tax is due.',
  },
  aguinaldo: {
    name: 'Aguinaldo',
    description: "At least 15 days' wages are paid to each employee before December 20.",
  },
};

export const es: typeof en = {
  federalTaxes: {
    name: 'ISR, IVA y retenciones',
    description:
      'El pago provisional de ISR, el IVA y las retenciones se enteran al SAT a más tardar el 17 del mes siguiente.',
  },
  diot: {
    name: 'DIOT',
    description:
      'La informativa de operaciones con terceros se envía al SAT a más tardar el último día del mes siguiente.',
  },
  imss: {
    name: 'Cuotas IMSS',
    description: 'Las cuotas obrero-patronales se pagan a más tardar el 17 del mes siguiente.',
  },
  rcvAndInfonavit: {
    name: 'RCV e INFONAVIT',
    description:
      'Retiro, cesantía y vejez, aportaciones de vivienda y amortizaciones se pagan a más tardar el 17 del mes que sigue al bimestre.',
  },
  isn: {
    name: 'Impuesto sobre nómina',
    description:
      'Cada estado fija su día del mes siguiente. El calendario no lo recorre por días inhábiles, porque las reglas estatales difieren.',
  },
  icsoe: {
    name: 'ICSOE',
    description:
      'El prestador con REPSE informa sus contratos al IMSS a más tardar el 17 de enero, mayo y septiembre.',
  },
  sisub: {
    name: 'SISUB',
    description:
      'El prestador con REPSE informa sus contratos al INFONAVIT a más tardar el 17 de enero, mayo y septiembre.',
  },
  workRiskPremium: {
    name: 'Prima de riesgo de trabajo',
    description:
      'Se determina y se presenta al IMSS en febrero. Si la prima no cambia, no es obligatorio presentarla: márcala como presentada.',
  },
  annualReturn: {
    name: 'Declaración anual',
    description:
      'Las personas morales la presentan a más tardar el 31 de marzo, y las físicas el 30 de abril.',
  },
  ptu: {
    name: 'Reparto de utilidades (PTU)',
    description:
      'Se paga a los trabajadores dentro de los 60 días que siguen al vencimiento del impuesto anual.',
  },
  aguinaldo: {
    name: 'Aguinaldo',
    description:
      'Se pagan al menos 15 días de salario a cada trabajador antes del 20 de diciembre.',
  },
};
