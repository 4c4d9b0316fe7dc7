import type { DayResult } from '@workforce/domain/attendance/results/dayResult';
import {
  serializeEpochMinute,
  type EpochMinute,
} from '@workforce/domain/attendance/results/records';
import type { AttendanceDay, WorkPeriod } from '@workforce/domain/attendance/results/schemas';
import type { PlantLabel } from './repository';

function serializeTime(minute: EpochMinute | null): string | null {
  return minute === null ? null : serializeEpochMinute(minute);
}

export function mapResultToAttendanceDay(
  { shifts, unscheduledWork, ...result }: DayResult,
  plants: PlantLabel[],
): AttendanceDay {
  function getPlant(plantId: string): PlantLabel {
    const plant = plants.find((candidate) => candidate.plantId === plantId);
    if (!plant) throw new RangeError(`plants has no plantId ${plantId}`);
    return plant;
  }

  const periods: WorkPeriod[] = [
    ...shifts.map(({ id, plantId, start, end, breaks, checkInAt, checkOutAt }) => ({
      ...getPlant(plantId),
      shift: { id, start, end, breaks },
      checkInAt: serializeTime(checkInAt),
      checkOutAt: serializeTime(checkOutAt),
    })),
    ...unscheduledWork.map(({ checkIn, checkOut }) => ({
      ...getPlant(checkIn.plantId),
      shift: null,
      checkInAt: serializeTime(checkIn.at),
      checkOutAt: serializeTime(checkOut && checkOut.at),
    })),
  ];
  return { ...result, periods };
}
