import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { testServer } from '../../test/testServer';
import { serializeCopyRow } from './copyText';

const CONNECTION_LOSS = /terminating connection|Connection terminated|ECONNRESET|EPIPE/;

const { runAsSystem } = testServer.services.transactions;

function readSeries({ db, bulk }, value = sql`number`) {
  const query = sql`select ${value} from generate_series(1, ${5}::integer) as number`;
  return bulk.readTextBatches(query.compile(db), 2);
}

async function listBatches(batches) {
  const list = [];
  for await (const batch of batches) list.push(batch);
  return list;
}

async function getBackendId({ db }) {
  return (await sql`select pg_backend_pid() as id`.execute(db)).rows[0].id;
}

function terminateBackend(id) {
  return runAsSystem(async ({ db }) => {
    await sql`set local role none`.execute(db);
    await sql`select pg_terminate_backend(${id}, 10000)`.execute(db);
  });
}

describe('readTextBatches', () => {
  it('yields every row as text', async () => {
    const batches = await runAsSystem((context) => listBatches(readSeries(context)));

    expect(batches).toEqual([['1', '2'], ['3', '4'], ['5']]);
  });

  it('leaves the transaction usable when the caller stops early', async () => {
    const backendId = await runAsSystem(async (context) => {
      const batches = readSeries(context);
      await batches.next();
      await batches.return();
      return getBackendId(context);
    });

    expect(backendId).toBeGreaterThan(0);
  });

  it('lets the transaction roll back when the caller abandons it', async () => {
    const result = runAsSystem(async (context) => {
      await readSeries(context).next();
      throw new Error('caller failed');
    });

    await expect(result).rejects.toThrow('caller failed');
  });

  it('rejects another query before its last batch', async () => {
    const result = runAsSystem(async (context) => {
      for await (const batch of readSeries(context)) await sql`select ${batch}`.execute(context.db);
    });

    await expect(result).rejects.toThrow('before readTextBatches ended');
  });

  it('throws the error of a later row', async () => {
    const result = runAsSystem((context) =>
      listBatches(readSeries(context, sql`1 / (number - 4)`)),
    );

    await expect(result).rejects.toThrow('division by zero');
  });

  it('throws when the connection is lost', async () => {
    const result = runAsSystem(async (context) => {
      const backendId = await getBackendId(context);
      const batches = readSeries(context);
      await batches.next();
      await terminateBackend(backendId);
      return listBatches(batches);
    });

    await expect(result).rejects.toThrow(CONNECTION_LOSS);
  });
});

describe('copyRows', () => {
  function copyNotes(generateChunks) {
    return runAsSystem(async (context) => {
      const { db, bulk } = context;
      await sql`create temporary table notes (note text) on commit drop`.execute(db);
      const chunks = generateChunks(await getBackendId(context));
      await bulk.copyRows(sql`copy notes from stdin`.compile(db), chunks);
      return (await sql`select note from notes`.execute(db)).rows.map(({ note }) => note);
    });
  }

  it('keeps nulls and special characters', async () => {
    const notes = [null, '', '\\N', '\\.', 'a\tb\r\nc'];

    const storedNotes = await copyNotes(async function* () {
      for (const note of notes) yield Buffer.from(serializeCopyRow([note]));
    });

    expect(storedNotes).toEqual(notes);
  });

  it('throws the error of a row that many others follow', async () => {
    const result = copyNotes(async function* () {
      yield Buffer.from(serializeCopyRow(['one field', 'too many']));
      for (let index = 0; index < 100; index++) yield Buffer.from('note\n'.repeat(100_000));
    });

    await expect(result).rejects.toThrow('extra data');
  });

  it('throws when the connection is lost', async () => {
    const result = copyNotes(async function* (backendId) {
      yield Buffer.from('first\n');
      await terminateBackend(backendId);
      yield Buffer.from('second\n');
    });

    await expect(result).rejects.toThrow(CONNECTION_LOSS);
  });
});
