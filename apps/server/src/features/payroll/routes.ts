export const registerPayrollRoutes: (...dependencies: unknown[]) => void = () => undefined;
