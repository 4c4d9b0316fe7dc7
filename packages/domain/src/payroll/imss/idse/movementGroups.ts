import type { MovementGroup, MovementGroupKey } from '../schemas';
import type { UnfiledMovement } from './pendingMovements';

export function isInGroup(item: MovementGroupKey, key: MovementGroupKey): boolean {
  return item.registrationId === key.registrationId && item.type === key.type;
}

/** Counts `movement` in its group, which it adds to `groups` if that is missing. */
export function addToGroups(groups: MovementGroup[], movement: UnfiledMovement): void {
  const { registrationId, type, deadline } = movement;
  let group = groups.find((other) => isInGroup(movement, other));
  if (!group) {
    group = { registrationId, type, deadline, movementCount: 0, overdueCount: 0, leftOutCount: 0 };
    groups.push(group);
  }

  group.movementCount += 1;
  if (movement.isOverdue) group.overdueCount += 1;
  if (movement.leftOutReason) group.leftOutCount += 1;
  if (deadline < group.deadline) group.deadline = deadline;
}
