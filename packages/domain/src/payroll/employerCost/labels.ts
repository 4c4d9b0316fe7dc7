import type { Labels } from '../../language';
import type { EmployerCostName } from '../engine/employerCostNames';
import { partLabels } from '../items/factLabels';

export const employerCostLabels: Labels<EmployerCostName> = {
  fixedQuota: { en: 'Fixed quota', es: 'Cuota fija' },
  excessOver3Uma: partLabels.excessOver3Uma,
  cashBenefits: partLabels.cashBenefits,
  pensionersMedical: partLabels.pensionersMedical,
  disabilityAndLife: partLabels.disabilityAndLife,
  nursery: { en: 'Nurseries and social benefits', es: 'Guarderías y prestaciones sociales' },
  workRisk: { en: 'Work risk', es: 'Riesgos de trabajo' },
  oldAge: partLabels.oldAge,
  retirement: { en: 'Retirement', es: 'Retiro' },
  housing: { en: 'INFONAVIT', es: 'INFONAVIT' },
  employeeShare: { en: "Employee's share at minimum wage", es: 'Cuota obrera de salario mínimo' },
  stateTax: { en: 'State payroll tax', es: 'Impuesto sobre nómina' },
};

export const costTotalLabels: Labels<'gross' | 'employerCost' | 'totalCost' | 'noProject'> = {
  gross: { en: 'Gross', es: 'Bruto' },
  employerCost: { en: 'Employer cost', es: 'Costo patronal' },
  totalCost: { en: 'Total cost', es: 'Costo total' },
  noProject: { en: 'No project', es: 'Sin proyecto' },
};
