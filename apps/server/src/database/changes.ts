/** False for an empty PATCH, which would be an UPDATE without a SET list. */
export function hasChanges(changes: object): boolean {
  return Object.values(changes).some((value) => value !== undefined);
}
