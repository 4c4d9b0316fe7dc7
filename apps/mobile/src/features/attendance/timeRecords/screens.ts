import type { TimeRecordExport } from '@workforce/domain/attendance/timeRecords/schemas';
import type { LocalDate } from '@workforce/domain/calendar';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import type { ExportedFile } from './queries';
import { TimeRecordExportScreen } from './TimeRecordExportScreen';
import { TimeRecordPdfScreen } from './TimeRecordPdfScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    /** With `employee`, it exports that employee's days at every plant. */
    TimeRecordExport: {
      plant?: Plant | null;
      employee?: { id: string; name: string };
      startDate?: LocalDate;
      endDate?: LocalDate;
    };
    TimeRecordPdf: { request: TimeRecordExport; file: ExportedFile };
  }
}

export const timeRecordScreens = {
  TimeRecordExport: TimeRecordExportScreen,
  TimeRecordPdf: TimeRecordPdfScreen,
};
