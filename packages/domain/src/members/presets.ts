import { z } from 'zod';
import { accessLevelsSchema, modules, resolveAccessLevels, type AccessLevels } from '../access';

export const presetNames = [
  'owner',
  'financeOfficer',
  'recruiter',
  'payrollClerk',
  'supervisor',
  'accountant',
  'employee',
] as const;
export type PresetName = (typeof presetNames)[number];

/** One row of the access matrix: a user's access to one company. */
export const grantSchema = z.object({ isOwner: z.boolean(), accessLevels: accessLevelsSchema });
export type Grant = z.infer<typeof grantSchema>;

const levelsByPreset: Record<PresetName, Partial<AccessLevels>> = {
  owner: {},
  financeOfficer: {
    dashboard: 'read',
    cfo: 'write',
    payroll: 'approve',
    invoices: 'read',
    treasury: 'approve',
  },
  recruiter: { recruit: 'write', projects: 'read' },
  payrollClerk: {
    dashboard: 'read',
    recruit: 'write',
    employees: 'write',
    attendance: 'read',
    payroll: 'write',
    projects: 'write',
  },
  supervisor: { dashboard: 'read', attendance: 'approve', projects: 'read' },
  accountant: { dashboard: 'read', invoices: 'write', treasury: 'write' },
  employee: {},
};

export function getPresetGrant(presetName: PresetName): Grant {
  const isOwner = presetName === 'owner';
  return { isOwner, accessLevels: resolveAccessLevels(levelsByPreset[presetName], isOwner) };
}

/** The preset that equals `grant`, or undefined for a custom combination. */
export function findPresetName(grant: Grant): PresetName | undefined {
  return presetNames.find((presetName) => {
    const preset = getPresetGrant(presetName);
    return (
      preset.isOwner === grant.isOwner &&
      modules.every((module) => preset.accessLevels[module] === grant.accessLevels[module])
    );
  });
}
