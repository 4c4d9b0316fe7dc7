import { satisfiesAccessRule } from '@workforce/domain/access';
import { clampToEmployment } from '@workforce/domain/employees/employment';
import { deriveSbc } from '@workforce/domain/employees/sbcDerivation';
import type { SbcResponse } from '@workforce/domain/employees/sbcSchemas';
import { FIRST_SUPPORTED_DATE } from '@workforce/domain/payroll/parameters/legalEntries';
import { resolveParameters } from '@workforce/domain/payroll/parameters/validity';
import { getProjectWageZone } from '@workforce/domain/payroll/wageZones';
import type { CompanyContext } from '../../../database/context';
import { getToday } from '../../companies/repository';
import { loadWageZones } from '../../payroll/lines/inputs/wageZoneRepository';
import { listParameterEntries } from '../../payroll/parameters/repository';
import { findConfidentialFields, getEmployeeProfile } from '../repository';
import { getImssProfile, getPayrollSbcSources } from './repository';

/** On the day of the employee's latest employment that is nearest to today. */
export async function getSbc(context: CompanyContext, employeeId: string): Promise<SbcResponse> {
  const employee = await getEmployeeProfile(context, employeeId);
  const date = clampToEmployment(employee, await getToday(context));
  const { employerReg, ...sources } = await getPayrollSbcSources(context, employeeId, date);
  const affiliation = { employerReg, profile: await getImssProfile(context, employeeId) };
  const dailyWage = (await findConfidentialFields(context, employeeId, date))?.dailyWage;
  if (!dailyWage || date < FIRST_SUPPORTED_DATE) return { ...affiliation, derivation: null };

  const parameters = resolveParameters(await listParameterEntries(context), date);
  const wageZone = getProjectWageZone(await loadWageZones(context), employee.projectId);
  const derivation = deriveSbc(
    { ...sources, dailyWage, wageZone },
    { hireDate: employee.hireDate, date },
    parameters,
  );
  const canReadPay = satisfiesAccessRule(context.member, { payroll: 'read' });
  const variableBase = canReadPay ? derivation.variableBase : null;
  return { ...affiliation, derivation: { ...derivation, variableBase } };
}
