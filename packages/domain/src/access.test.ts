import { describe, expect, it } from 'vitest';
import { requireReadInAny, resolveAccessLevels, satisfiesAccessRule } from './access';

function createMember(grantedLevels, { isOwner = false, employeeId = null } = {}) {
  return { isOwner, employeeId, accessLevels: resolveAccessLevels(grantedLevels, isOwner) };
}

describe('satisfiesAccessRule', () => {
  it.each([
    ['none', false],
    ['read', false],
    ['write', true],
    ['approve', true],
  ])('with level %s against a write rule returns %s', (level, expected) => {
    expect(satisfiesAccessRule(createMember({ payroll: level }), { payroll: 'write' })).toBe(
      expected,
    );
  });

  it('requires every level of a levels object', () => {
    const member = createMember({ employees: 'write' });

    expect(satisfiesAccessRule(member, { employees: 'write', payroll: 'read' })).toBe(false);
  });

  it('requires one option of anyOf', () => {
    const member = createMember({ attendance: 'read' });

    expect(satisfiesAccessRule(member, requireReadInAny('employees', 'attendance'))).toBe(true);
  });

  it('gives an owner approve without granted levels', () => {
    expect(satisfiesAccessRule(createMember({}, { isOwner: true }), { treasury: 'approve' })).toBe(
      true,
    );
  });

  it('does not treat an owner as an employee', () => {
    expect(satisfiesAccessRule(createMember({}, { isOwner: true }), 'employee')).toBe(false);
  });
});
