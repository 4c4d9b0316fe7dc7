import type { AttendanceSeed } from './attendanceSeed';

export async function seedReviews(_seed: AttendanceSeed): Promise<void> {}
