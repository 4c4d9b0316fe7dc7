import type { AttendanceSeed } from './attendanceSeed';

export async function seedLeaves(_seed: AttendanceSeed): Promise<void> {}
