import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
  type UnknownRow,
} from 'kysely';
import type pg from 'pg';
import type { DB } from './schema.generated';

/** Transactions begin in `Transactions`, never through the query builder. */
export type Database = Omit<Kysely<DB>, 'transaction' | 'startTransaction' | 'connection'>;

type SendQuery = (query: pg.QueryArrayConfig) => Promise<pg.QueryArrayResult>;

/** Code writes camelCase and the schema has snake_case. JSON values keep their own keys. */
class NamingPlugin extends CamelCasePlugin {
  /** Converts each column's name once. `mapRow` would do it for every row, after pg has built it. */
  createRows({ fields, rows }: pg.QueryArrayResult): UnknownRow[] {
    const names = fields.map((field) => this.camelCase(field.name));
    // V8 stores a wide object that is built key by key as a hash table, at several times the size.
    const emptyRow = Object.fromEntries(names.map((name) => [name, null]));
    return rows.map((values) => {
      const row: UnknownRow = { ...emptyRow };
      names.forEach((name, index) => (row[name] = values[index]));
      return row;
    });
  }

  protected override mapRow(row: UnknownRow): UnknownRow {
    return row;
  }
}

const namingPlugin = new NamingPlugin();

/** A query builder that sends each statement through `sendQuery`. */
export function createDatabase(sendQuery: SendQuery): Database {
  async function runQuery(text: string, values: unknown[]): Promise<object> {
    const result = await sendQuery({ text, values, rowMode: 'array' });
    return {
      command: result.command,
      rowCount: result.rowCount,
      rows: namingPlugin.createRows(result),
    };
  }

  const connection = { query: runQuery, release: () => undefined } as unknown as PostgresPoolClient;
  return new Kysely<DB>({
    dialect: new PostgresDialect({
      pool: { connect: async () => connection, end: async () => undefined },
    }),
    plugins: [namingPlugin],
  });
}
