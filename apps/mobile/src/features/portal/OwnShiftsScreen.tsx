export function OwnShiftsScreen(): null {
  return null;
}
