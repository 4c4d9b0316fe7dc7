import type { EmployeeDocument } from '@workforce/domain/employees/documents/schemas';
import { DocumentScreen } from './DocumentScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    Document: { document: EmployeeDocument };
  }
}

export const documentScreens = { Document: DocumentScreen };
