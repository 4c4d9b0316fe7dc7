import type { AuditEntry } from '@workforce/domain/audit/schemas';
import { AuditEntryScreen } from './AuditEntryScreen';
import { AuditLogScreen } from './AuditLogScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    AuditLog: undefined;
    AuditEntry: { entry: AuditEntry };
  }
}

export const auditScreens = { AuditLog: AuditLogScreen, AuditEntry: AuditEntryScreen };
