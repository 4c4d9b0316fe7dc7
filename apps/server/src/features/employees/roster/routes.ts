export const registerRosterRoutes: (...dependencies: unknown[]) => void = () => undefined;
