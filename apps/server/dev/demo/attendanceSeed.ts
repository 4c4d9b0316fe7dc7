import type { Caller } from '../../src/database/context';
import type { Services } from '../../src/services';
import type { StaffedPlant } from './seedWorkforce';

/** A company with its shifts and check-ins up to now. */
export interface AttendanceSeed {
  services: Services;
  companyId: string;
  owner: Caller;
  plants: StaffedPlant[];
  /** Each employee's account. */
  callersByEmployeeId: Map<string, Caller>;
  /** Only the first company has one. */
  demoEmployeeId: string | undefined;
}
