import { selectLabels } from '@workforce/domain/language';
import { costTotalLabels, employerCostLabels } from '@workforce/domain/payroll/employerCost/labels';

export const en = {
  names: selectLabels(employerCostLabels, 'en'),
  totals: selectLabels(costTotalLabels, 'en'),
  menuHint: 'By project and IMSS branch',
  ranges: { period: 'Period', month: 'Month' },
  monthNote:
    "Every calculated payroll that is paid in this month. SUA's figure differs, because it recalculates by calendar month.",
  byProject: 'Total cost by project',
  allocation: "An employee's cost is divided by their days in each project.",
  byRegistration: 'Total cost by employer registration',
  ratesMissing:
    'The risk premium and state tax are missing: registration {{number}} had no rates when this was calculated.',
  empty: 'Nothing is calculated yet.',
  export: 'Share as Excel',
  lineNote: "The company pays this on top of the gross. The employee's payslip does not show it.",
  lineTotal: 'Total employer cost',
  withGross: 'With the gross',
  summaries: {
    sbc: 'A rate of the SBC, for each day that contributes.',
    fixedQuota: 'A rate of the UMA, for each day that contributes.',
    excessOver3Uma: 'A rate of the SBC above 3 UMA, for each day that contributes.',
    employeeShare: "At the minimum wage, the employer also pays the employee's IMSS.",
    stateTax: "The state's rate on the earnings that it taxes.",
  },
};

export const es: typeof en = {
  names: selectLabels(employerCostLabels, 'es'),
  totals: selectLabels(costTotalLabels, 'es'),
  menuHint: 'Por proyecto y ramo del IMSS',
  ranges: { period: 'Periodo', month: 'Mes' },
  monthNote:
    'Todas las nóminas calculadas que se pagan en este mes. La cifra del SUA difiere, porque recalcula por mes de calendario.',
  byProject: 'Costo total por proyecto',
  allocation: 'El costo de cada persona se reparte según sus días en cada proyecto.',
  byRegistration: 'Costo total por registro patronal',
  ratesMissing:
    'Faltan la prima de riesgo y el ISN: el registro {{number}} no tenía tasas cuando se calculó.',
  empty: 'Aún no hay nada calculado.',
  export: 'Compartir en Excel',
  lineNote: 'La empresa lo paga además del bruto. No aparece en el recibo.',
  lineTotal: 'Total de costo patronal',
  withGross: 'Con el bruto',
  summaries: {
    sbc: 'Un porcentaje del SBC, por cada día cotizado.',
    fixedQuota: 'Un porcentaje de la UMA, por cada día cotizado.',
    excessOver3Uma: 'Un porcentaje del SBC que excede de 3 UMA, por cada día cotizado.',
    employeeShare: 'Con salario mínimo, el patrón paga también la cuota obrera.',
    stateTax: 'La tasa del estado sobre las percepciones que grava.',
  },
};
