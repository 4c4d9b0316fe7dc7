import { z } from 'zod';
import { ForbiddenError } from './errors';

export const modules = [
  'dashboard',
  'cfo',
  'recruit',
  'employees',
  'attendance',
  'payroll',
  'invoices',
  'treasury',
  'projects',
] as const;
export type Module = (typeof modules)[number];

/** In ascending order: each level includes the ones before it. */
export const levels = ['none', 'read', 'write', 'approve'] as const;

const levelSchema = z.enum(levels);

// An object and not a record, so that the OpenAPI document names each module.
export const accessLevelsSchema = z.object(
  Object.fromEntries(modules.map((module) => [module, levelSchema])) as Record<
    Module,
    typeof levelSchema
  >,
);
export type AccessLevels = z.infer<typeof accessLevelsSchema>;

export const partialAccessLevelsSchema = accessLevelsSchema.partial().strict();

/** What one user may do in one company. */
export interface MemberAccess {
  isOwner: boolean;
  accessLevels: AccessLevels;
  /** The employee that this user is linked to in the company. */
  employeeId: string | null;
}

/**
 * Who may call a route, open a screen or receive an event. A levels object such as
 * `{ employees: 'write', payroll: 'read' }` requires every level that it lists.
 */
export type AccessRule =
  'member' | 'owner' | 'employee' | Partial<AccessLevels> | { anyOf: AccessRule[] };

/** Completes `grantedLevels`: an owner has `approve` everywhere, and an unlisted module is `none`. */
export function resolveAccessLevels(
  grantedLevels: Partial<AccessLevels>,
  isOwner: boolean,
): AccessLevels {
  const entries = modules.map((module) => [
    module,
    isOwner ? 'approve' : (grantedLevels[module] ?? 'none'),
  ]);
  return Object.fromEntries(entries) as AccessLevels;
}

export function satisfiesAccessRule(member: MemberAccess, rule: AccessRule): boolean {
  if (rule === 'member') return true;
  if (rule === 'owner') return member.isOwner;
  if (rule === 'employee') return member.employeeId !== null;
  if ('anyOf' in rule) return rule.anyOf.some((option) => satisfiesAccessRule(member, option));
  return modules.every(
    (module) =>
      levels.indexOf(member.accessLevels[module]) >= levels.indexOf(rule[module] ?? 'none'),
  );
}

export function assertAccessRule(member: MemberAccess, rule: AccessRule): void {
  if (!satisfiesAccessRule(member, rule)) {
    throw new ForbiddenError(`access ${JSON.stringify(rule)} is required`);
  }
}

/** The rule that `read` in any one of `readerModules` satisfies. */
export function requireReadInAny(...readerModules: Module[]): AccessRule {
  return { anyOf: readerModules.map((module) => ({ [module]: 'read' })) };
}
