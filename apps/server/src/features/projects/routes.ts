export const registerProjectRoutes: (...dependencies: unknown[]) => void = () => undefined;
