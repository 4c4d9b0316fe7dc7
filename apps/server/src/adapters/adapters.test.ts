import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDiskFileStore } from './fileStore';
import { createSmtpMailer } from './mailer';

async function sendOverSmtp(mail) {
  let receivedMail;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      receivedMail = await simpleParser(stream);
      done();
    },
  });
  onTestFinished(() => smtpServer.close());
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  await createSmtpMailer(
    `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    'erp@example.com',
  ).sendMail(mail);
  return receivedMail;
}

async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'workforce-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

describe('SMTP mailer', () => {
  it('delivers accented text intact', async () => {
    const mail = await sendOverSmtp({
      to: 'ana@example.com',
      subject: 'Muñoz te invita',
      text: 'Tu código',
    });

    expect(mail).toMatchObject({
      to: { text: 'ana@example.com' },
      subject: 'Muñoz te invita',
      text: 'Tu código\n',
    });
  });

  it('keeps a line break in the subject from adding a header', async () => {
    const mail = await sendOverSmtp({
      to: 'ana@example.com',
      subject: 'Aceros\r\nX-Added: 1',
      text: '',
    });

    expect(mail.subject).toBe('Aceros X-Added: 1');
  });
});

describe('disk file store', () => {
  it('replaces a file and leaves no temporary one', async () => {
    const directory = await createTemporaryDirectory();
    const store = createDiskFileStore(directory);

    await store.writeFile('company/a.pdf', Readable.from('first'));
    await store.writeFile('company/a.pdf', Readable.from('second'));

    const file = await store.readFile('company/a.pdf');
    expect([file.byteCount, await text(file.content)]).toEqual([6, 'second']);
    expect(await readdir(path.join(directory, 'company'))).toEqual(['a.pdf']);
  });

  it('is unchanged when the new content fails midway', async () => {
    const directory = await createTemporaryDirectory();
    const store = createDiskFileStore(directory);
    await store.writeFile('a.pdf', Readable.from('first'));
    async function* readFailingContent() {
      yield Buffer.from('sec');
      throw new Error('connection lost');
    }

    await expect(store.writeFile('a.pdf', readFailingContent())).rejects.toThrow('connection lost');

    expect(await text((await store.readFile('a.pdf')).content)).toBe('first');
    expect(await readdir(directory)).toEqual(['a.pdf']);
  });

  it('deletes a file, also when the call is repeated', async () => {
    const directory = await createTemporaryDirectory();
    const store = createDiskFileStore(directory);
    await store.writeFile('a.pdf', Readable.from('first'));

    await store.deleteFile('a.pdf');
    await store.deleteFile('a.pdf');

    expect(await readdir(directory)).toEqual([]);
  });

  it('returns undefined for a missing file', async () => {
    expect(
      await createDiskFileStore(await createTemporaryDirectory()).readFile('a.pdf'),
    ).toBeUndefined();
  });
});
