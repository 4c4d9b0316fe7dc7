export const registerAttendanceRoutes: (...dependencies: unknown[]) => void = () => undefined;
