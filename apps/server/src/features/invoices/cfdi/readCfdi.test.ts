import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, it } from 'vitest';
import { InvoiceFileError } from '@workforce/domain/invoices/cfdi/errors';
import { mapCfdiToInvoice } from '@workforce/domain/invoices/cfdi/mapCfdiToInvoice';
import { generateCfdi } from '../../../../dev/generateCfdi';
import { receivedParties } from '../../../../test/factories/cfdi';
import { sampleFiles } from '../../../../test/factories/files';
import { readCfdi } from './readCfdi';

const xml = generateCfdi(receivedParties);

function readContent(content) {
  return readCfdi(Buffer.from(content));
}

function addAddenda(content) {
  return xml.replace('</cfdi:Comprobante>', `<cfdi:Addenda>${content}</cfdi:Addenda>$&`);
}

it('reads the parties and the amounts', async () => {
  expect(await readContent(xml)).toMatchObject({
    ...receivedParties,
    description: 'Servicio de producción',
    subtotal: '1000.00',
    tax: '160.00',
    total: '1160.00',
  });
});

it.each([
  ['a byte order mark', `\ufeff${xml}`],
  ['UTF-16', iconv.encode(xml, 'utf-16')],
  ['Windows-1252', iconv.encode(xml, 'windows-1252')],
  ['an empty first line', `\r\n${xml}`],
  ['a default namespace', xml.replace(':cfdi', '').replaceAll('cfdi:', '')],
  ['a lower-case RFC with spaces', xml.replace('EKU9003173C9', ' eku9003173c9 ')],
  ['a replacement character', addAddenda('\ufffd')],
  ['HTML in a CDATA section', addAddenda(`<![CDATA[<!DOCTYPE html>${'<br>'.repeat(60)}]]>`)],
  [
    'an element of the same name in another namespace',
    xml.replace('<cfdi:Emisor', '<x:Emisor xmlns:x="urn:x" Rfc="XAXX010101000"/>$&'),
  ],
])('reads the same values with %s', async (_, content) => {
  expect(await readContent(content)).toEqual(await readContent(xml));
});

it('reads an invoice of 10,000 lines', async () => {
  const cfdi = await readContent(generateCfdi({ lineAmounts: Array(10_000).fill('10.00') }));

  expect(cfdi.lineTaxes).toHaveLength(10_000);
});

it.each([
  ['XML_HAS_DOCTYPE', 'a DOCTYPE', xml.replace('\n', '<!DOCTYPE a [<!ENTITY b "c">]>')],
  ['XML_TOO_DEEP', '51 levels', addAddenda('<a>/>'.repeat(49) + '</a>'.repeat(49))],
  ['XML_TOO_COMPLEX', '200,000 elements', addAddenda('<a/>'.repeat(200_000))],
  ['MALFORMED_XML', 'a truncated file', xml.slice(0, -20)],
  ['MALFORMED_XML', 'an unquoted attribute', xml.replace('Serie="A"', 'Serie=A')],
  ['XML_IS_EMPTY', 'an empty file', ''],
  ['MALFORMED_XML', 'an image', sampleFiles.png],
  ['NOT_A_CFDI', 'another root element', '<Acuse/>'],
  ['UNSUPPORTED_CFDI_VERSION', 'CFDI 3.2', generateCfdi({ version: '3.2' })],
  ['INVALID_CFDI_FIELD', 'a thousands separator', xml.replace('1160.00', '1,160.00')],
  ['INVALID_CFDI_FIELD', 'a stamp without its UUID', xml.replace('UUID=', 'Id=')],
])('throws %s for %s', async (code, _, content) => {
  await expect(readContent(content)).rejects.toMatchObject({ description: { code } });
});

it('throws no other error than InvoiceFileError, whatever the value of an attribute', async () => {
  const payments = [{ uuid: crypto.randomUUID(), date: '2026-11-05', amount: '580.00' }];
  const files = fc.constantFrom(xml, generateCfdi({ type: 'P', payments }));
  const values = fc.oneof(fc.string(), fc.constantFrom('0', '-1', '1e9', '9'.repeat(18), '&#0;'));

  await fc.assert(
    fc.asyncProperty(files, fc.nat(40), values, async (text, attributeIndex, value) => {
      await readContent(
        text
          .split('"')
          .with(2 * attributeIndex + 1, value)
          .join('"'),
      )
        .then((cfdi) => mapCfdiToInvoice(cfdi, 'EKU9003173C9'))
        .catch((error) => expect(error).toBeInstanceOf(InvoiceFileError));
    }),
  );
});
