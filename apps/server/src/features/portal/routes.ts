export const registerPortalRoutes: (...dependencies: unknown[]) => void = () => undefined;
