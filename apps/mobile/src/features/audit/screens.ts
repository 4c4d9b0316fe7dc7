declare module '../../navigation/screenParams' {
  interface ScreenParams {
    AuditLog: undefined;
  }
}

export const auditScreens = {};
