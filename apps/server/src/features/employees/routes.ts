export const registerEmployeeRoutes: (...dependencies: unknown[]) => void = () => undefined;
