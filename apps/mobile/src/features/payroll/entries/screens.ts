import type { LocalDate } from '@workforce/domain/calendar';
import type { ManualEntry } from '@workforce/domain/payroll/entries/changeRules';
import type { PayrollEntry } from '@workforce/domain/payroll/entries/schemas';
import { EntriesScreen } from './EntriesScreen';
import { EntryScreen } from './EntryScreen';
import { EntryFormScreen } from './form/EntryFormScreen';
import { EntryImportScreen } from './import/EntryImportScreen';

interface NamedEmployee {
  id: string;
  name: string;
}

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    PayrollEntries: { employee?: NamedEmployee };
    PayrollEntry: { entry: PayrollEntry };
    /** Without `entry` or `employee`, the form asks for the employees. */
    PayrollEntryForm: {
      entry?: ManualEntry;
      employee?: NamedEmployee;
      startDate?: LocalDate;
      /** The form was opened from a line of a calculated period. */
      needsRecalculation?: boolean;
    };
    PayrollEntryImport: undefined;
  }
}

export const payrollEntryScreens = {
  PayrollEntries: EntriesScreen,
  PayrollEntry: EntryScreen,
  PayrollEntryForm: EntryFormScreen,
  PayrollEntryImport: EntryImportScreen,
};
