export function OwnLeavesScreen(): null {
  return null;
}
