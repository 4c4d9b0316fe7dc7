import { sql, type Expression } from 'kysely';

/**
 * True if `searchColumn`, a stored `normalize_search_text` column, contains every word of `search`
 * in any order. `strpos` has no wildcards, so the user's text needs no escaping.
 */
export function matchSearchWords(searchColumn: string, search = ''): Expression<boolean> {
  const conditions = (search.match(/\S+/g) ?? []).map(
    (word) => sql`strpos(${sql.ref(searchColumn)}, (select normalize_search_text(${word}))) > 0`,
  );
  return sql<boolean>`${sql.join([sql`true`, ...conditions], sql` and `)}`;
}
