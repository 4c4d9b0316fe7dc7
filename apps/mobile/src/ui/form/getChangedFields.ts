/** The body of a PATCH, so that an edit does not overwrite what someone else changed meanwhile. */
export function getChangedFields<Fields extends object>(
  original: { [Name in keyof Fields]?: unknown },
  edited: Fields,
): Partial<Fields> {
  const entries = Object.entries(edited).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(original[name as keyof Fields]),
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}
