import type { LocalDate } from '../../../calendar';
import type { WithholdingNotice } from '../../../employees/infonavitCredit';
import type { DateRange } from '../../frequency';
import { findRegistrationId, type CoverageSource } from '../coverage';
import type { CoverageRules } from '../coverageRules';
import type { RegisteredSbc } from '../dueMovements';
import type { InsuredEmployee } from '../insuredEmployee';
import type { ImssSettings, LeftOutReason, SuaFileName } from '../schemas';
import type { SickLeave } from './records';

export interface SuaScope extends Pick<ImssSettings, 'suaRecordLength'> {
  rules: CoverageRules;
  month: DateRange;
  registrationId: string;
  registrationNumber: string;
  includesAllEmployees: boolean;
}

/** One employee's facts. The absences and the sick leaves are those that start in the month. */
export interface SuaSource extends CoverageSource, InsuredEmployee {
  opening: RegisteredSbc | null;
  infonavitCredit: string | null;
  /** Latest first. */
  notices: WithholdingNotice[];
  absenceDates: LocalDate[];
  sickLeaves: SickLeave[];
}

/** A record that is due. `listFields` is called only if it has no `problem`. */
export interface SuaEntry {
  fileName: SuaFileName;
  date: LocalDate;
  problem: LeftOutReason | null;
  listFields: () => string[];
}

export function isInsuredOn(scope: SuaScope, source: SuaSource, date: LocalDate): boolean {
  return findRegistrationId(source, scope.rules, date) === scope.registrationId;
}
