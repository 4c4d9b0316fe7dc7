export function isFilterEmpty(filter: object): boolean {
  return !Object.values(filter).some(Boolean);
}
