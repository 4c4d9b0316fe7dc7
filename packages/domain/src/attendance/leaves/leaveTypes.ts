export const leaveTypes = ['vacation', 'paid', 'unpaid', 'sick'] as const;
export type LeaveType = (typeof leaveTypes)[number];

/** The branches of insurance that an IMSS certificate names. */
export const sickLeaveKinds = ['illness', 'workRisk', 'maternity'] as const;
