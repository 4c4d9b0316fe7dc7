import type { AttendanceSeed } from './attendanceSeed';

export async function seedCorrections(_seed: AttendanceSeed): Promise<void> {}
