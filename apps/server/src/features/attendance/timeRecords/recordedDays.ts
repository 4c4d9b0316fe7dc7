import type { Break } from '@workforce/domain/attendance/breaks';
import type { CheckInKind } from '@workforce/domain/attendance/checkInSchemas';
import type { DayResult } from '@workforce/domain/attendance/results/dayResult';
import type { EpochMinute, ShiftRecord } from '@workforce/domain/attendance/results/records';
import type { UnscheduledWork } from '@workforce/domain/attendance/results/unscheduledWork';
import type { LocalDate } from '@workforce/domain/calendar';
import { groupItems } from '@workforce/domain/groupItems';
import { incidentLabels, leaveLabels, statusLabels } from './labels';
import type { GetLocalTime } from './localTime';
import {
  describeAdjustment,
  describeCheckIn,
  describeDecision,
  describeRequest,
  describeReviews,
  describeSource,
} from './sourceTexts';
import type {
  OriginalCheckIn,
  RecordedDay,
  RecordedPeriod,
  RecordedTime,
  SourceRecords,
} from './types';

export interface Locations {
  getPlant(plantId: string): { name: string; getLocalTime: GetLocalTime };
  /** For an instant that has no plant, such as that of an overtime decision. */
  getDefaultTime: GetLocalTime;
}

function describeBreaks(breaks: Break[]): string {
  return breaks
    .map(({ start, minutes, isPaid }) => `${start} (${minutes} min${isPaid ? '' : ', sin goce'})`)
    .join(', ');
}

function describeResult({ status, leaveType, isHoliday, isRestDay, isSunday }: DayResult): string {
  if (leaveType) return leaveLabels[leaveType];
  if (status !== 'worked') return statusLabels[status];
  const premiums = [
    isHoliday && 'día festivo',
    isRestDay && 'día de descanso',
    isSunday && 'domingo',
  ];
  return [statusLabels.worked, ...premiums.filter(Boolean)].join(', ');
}

function describeIncidents({ incidents, proposal }: DayResult): string[] {
  const labels = incidents.map((incident) => incidentLabels[incident]);
  if (!proposal || proposal.approvedMinutes === proposal.minutes) return labels;
  return [...labels, proposal.status === 'pending' ? 'Tiempo por autorizar' : 'Tiempo rechazado'];
}

function describePeriods(
  day: DayResult,
  checkIns: OriginalCheckIn[],
  { getPlant }: Locations,
): RecordedPeriod[] {
  function describeTime(
    plantId: string,
    kind: CheckInKind,
    at: EpochMinute | null,
  ): RecordedTime | null {
    if (at === null) return null;
    const checkIn = checkIns.find(
      (record) => record.kind === kind && record.at === at && record.flags?.isCounted !== false,
    );
    const source = checkIn ? describeSource(checkIn) : 'Ajuste manual';
    return { ...getPlant(plantId).getLocalTime(at), source };
  }

  function describeShift(shift: ShiftRecord): RecordedPeriod {
    const { plantId, checkInAt, checkOutAt } = shift;
    return {
      plantName: getPlant(plantId).name,
      schedule: `${shift.start}-${shift.end}`,
      breaks: describeBreaks(shift.breaks),
      checkIn: describeTime(plantId, 'in', checkInAt),
      checkOut: describeTime(plantId, 'out', checkOutAt),
    };
  }

  function describeStay({ checkIn, checkOut }: UnscheduledWork): RecordedPeriod {
    return {
      plantName: getPlant(checkIn.plantId).name,
      schedule: 'Sin turno',
      breaks: '',
      checkIn: describeTime(checkIn.plantId, 'in', checkIn.at),
      checkOut: checkOut && describeTime(checkOut.plantId, 'out', checkOut.at),
    };
  }

  return [...day.shifts.map(describeShift), ...day.unscheduledWork.map(describeStay)];
}

function describeDay(day: DayResult, sources: SourceRecords, locations: Locations): RecordedDay {
  const { date, ordinaryMinutes, overtimeMinutes, breakMinutes, proposal } = day;
  const { checkIns, adjustments, decisions, requests } = sources;
  const getTimeConverter = (plantId: string): GetLocalTime =>
    locations.getPlant(plantId).getLocalTime;
  const periods = describePeriods(day, checkIns, locations);
  const shownTimes = periods.flatMap(({ checkIn, checkOut }) => [checkIn, checkOut]);
  const showsEveryCheckIn =
    adjustments.length === 0 &&
    checkIns.length === shownTimes.filter(Boolean).length &&
    checkIns.every(({ flags }) => !flags);

  return {
    date,
    periods,
    ordinaryMinutes,
    overtimeMinutes,
    breakMinutes,
    unapprovedMinutes: proposal ? proposal.minutes - proposal.approvedMinutes : 0,
    result: describeResult(day),
    incidents: describeIncidents(day),
    originalCheckIns: showsEveryCheckIn
      ? []
      : checkIns.map((checkIn) => describeCheckIn(checkIn, getTimeConverter(checkIn.plantId))),
    decisions: [
      ...checkIns.flatMap((checkIn) => describeReviews(checkIn, getTimeConverter(checkIn.plantId))),
      ...adjustments.map((adjustment) => {
        const isLatest =
          adjustment === adjustments.findLast(({ shiftId }) => shiftId === adjustment.shiftId);
        return describeAdjustment(adjustment, isLatest, getTimeConverter(adjustment.plantId));
      }),
      ...decisions.map((decision) => describeDecision(decision, locations.getDefaultTime)),
      ...requests.flatMap((request) => describeRequest(request, getTimeConverter(request.plantId))),
    ],
  };
}

/** Puts one employee's `sources` beside the results of their work dates. */
export function describeDays(
  days: DayResult[],
  sources: SourceRecords,
  locations: Locations,
): RecordedDay[] {
  const datesByShiftId = new Map(
    days.flatMap(({ date, shifts }) => shifts.map(({ id }) => [id, date])),
  );
  const stays = days.flatMap(({ unscheduledWork }) => unscheduledWork);

  function findWorkDate({ shiftId, plantId, at }: OriginalCheckIn): LocalDate | undefined {
    if (shiftId) return datesByShiftId.get(shiftId);
    const stay = stays.findLast(
      ({ checkIn, checkOut }) => checkIn.at <= at && at <= (checkOut ?? checkIn).at,
    );
    return stay?.checkIn.date ?? locations.getPlant(plantId).getLocalTime(at).date;
  }

  const checkInsByDate = groupItems(sources.checkIns, findWorkDate);
  return days.map((day) => {
    const daySources = {
      checkIns: checkInsByDate.get(day.date) ?? [],
      adjustments: sources.adjustments.filter(({ date }) => date === day.date),
      decisions: sources.decisions.filter(({ date }) => date === day.date),
      requests: sources.requests.filter(({ date }) => date === day.date),
    };
    return describeDay(day, daySources, locations);
  });
}
