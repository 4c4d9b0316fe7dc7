export const leaveTypes = ['vacation', 'paid', 'unpaid', 'sick'] as const;
export type LeaveType = (typeof leaveTypes)[number];
