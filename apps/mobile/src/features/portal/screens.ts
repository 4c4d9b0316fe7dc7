import type { Payslip } from '@workforce/domain/portal/schemas';
import { PayslipPdfScreen } from './PayslipPdfScreen';
import { PayslipScreen } from './PayslipScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    /** The whole payslip, which never changes, so that it opens offline too. */
    Payslip: { payslip: Payslip };
    PayslipPdf: { payslipId: string; fileTitle: string };
  }
}

export const portalScreens = { Payslip: PayslipScreen, PayslipPdf: PayslipPdfScreen };
