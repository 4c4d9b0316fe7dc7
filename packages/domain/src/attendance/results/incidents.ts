import type { WorkingTimeLimits } from '../workingTime';
import { incidents, type DayResult, type Incident } from './dayResult';
import type { EpochMinute } from './records';
import { MAX_WORKDAY_MINUTES } from './unscheduledWork';

const EARLY_DEPARTURE_TOLERANCE_MINUTES = 15;

interface IncidentContext {
  now: EpochMinute;
  limits: WorkingTimeLimits;
  /** Through this day. */
  weeklyOvertimeMinutes: number;
}

type IncidentRule = (day: Omit<DayResult, 'incidents'>, context: IncidentContext) => boolean;

const incidentRules: Record<Incident, IncidentRule> = {
  late: ({ shifts }) => shifts.some(({ status }) => status === 'late'),
  earlyDeparture: ({ shifts }) =>
    shifts.some(
      ({ checkInAt, checkOutAt, endsAt }) =>
        checkInAt !== null && endsAt - (checkOutAt ?? endsAt) > EARLY_DEPARTURE_TOLERANCE_MINUTES,
    ),
  missingCheckIn: ({ shifts }) =>
    shifts.some(({ checkInAt, checkOutAt }) => checkInAt === null && checkOutAt !== null),
  missingCheckout: ({ shifts, unscheduledWork }, { now }) =>
    shifts.some(
      ({ checkInAt, checkOutAt, endsAt }) =>
        checkInAt !== null && checkOutAt === null && endsAt < now,
    ) ||
    unscheduledWork.some(
      ({ checkIn, checkOut }) => !checkOut && now - checkIn.at > MAX_WORKDAY_MINUTES,
    ),
  missedShift: ({ status, shifts }) =>
    status !== 'absent' && shifts.some((shift) => shift.status === 'absent'),
  adjusted: ({ shifts, unscheduledWork }) =>
    shifts.some(({ isAdjusted }) => isAdjusted) ||
    unscheduledWork.some(({ isAdjusted }) => isAdjusted),
  overDailyMaximum: ({ ordinaryMinutes, overtimeMinutes }, { limits }) =>
    ordinaryMinutes + overtimeMinutes > limits.maxDailyTotal,
  overWeeklyMaximum: ({ overtimeMinutes }, { limits, weeklyOvertimeMinutes }) =>
    overtimeMinutes > 0 && weeklyOvertimeMinutes > limits.maxWeeklyOvertime,
};

const orderedRules = incidents.map((incident) => ({ incident, applies: incidentRules[incident] }));

export function listIncidents(day: DayResult, context: IncidentContext): Incident[] {
  return orderedRules
    .filter(({ applies }) => applies(day, context))
    .map(({ incident }) => incident);
}
