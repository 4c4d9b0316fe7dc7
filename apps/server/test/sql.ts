import { CompiledQuery } from 'kysely';
import { verifyAccessToken } from '../src/features/auth/accessTokens';
import { testServer } from './testServer';

/** Runs SQL as the database's owner, to whom no policy applies. Column names are camelCase. */
export async function queryAsSystem(statement: string, parameters: unknown[] = []) {
  const { rows } = await testServer.db.executeQuery(CompiledQuery.raw(statement, parameters));
  return rows;
}

/** Runs SQL as the unprivileged role with the user of `client`, bypassing every route's check. */
export async function queryAsUser(client, statement: string, parameters: unknown[] = []) {
  const { services } = testServer;
  const caller = verifyAccessToken(services, client.account.accessToken);
  const { rows } = await services.transactions.runAsUser(caller, ({ db }) =>
    db.executeQuery(CompiledQuery.raw(statement, parameters)),
  );
  return rows;
}
