import { getBody } from '../client';

const STAGES = [
  ['presunción', 'presuntos'],
  ['contribuyentes que desvirtuaron', 'desvirtuados'],
  ['definitivos', 'definitivos'],
  ['sentencia favorable', 'sentencia favorable'],
];

const HEADER = [
  'No,RFC,Nombre del Contribuyente,Situación del contribuyente',
  ...STAGES.flatMap(([notice, publication]) => [
    `Número y fecha de oficio global de ${notice} SAT,Publicación página SAT ${publication}`,
    `Número y fecha de oficio global de ${notice} DOF,Publicación DOF ${publication}`,
  ]),
].join();

/** Every row is presumed in the DOF of 2026-03-20, and definitive in that of 2026-09-25. */
function createRow([rfc, status, name = 'SERVICIOS FICTICIOS, S.A. DE C.V.'], index: number) {
  const notice = '500-05-2026-1000 de fecha 01 de marzo de 2026';
  const presumedStage = [notice, '02/03/2026', notice, '20/03/2026'];
  const definitiveStage = [notice, '01/09/2026', notice, '25/09/2026'];
  const emptyStage = ['', '', '', ''];
  const stages = [
    presumedStage,
    emptyStage,
    status === 'Definitivo' ? definitiveStage : emptyStage,
    emptyStage,
  ];
  return [index + 1, rfc, `"${name}"`, status, ...stages].join();
}

/** SAT's file with exactly `rows`, each `[rfc, status, name]`. */
export function createListFile(rows, { date = '31 de diciembre de 2026', article = '69-B' } = {}) {
  const padding = ','.repeat(19);
  const lines = [
    `"Información actualizada al ${date}; los listados son de carácter público"${padding}`,
    `Listado completo de contribuyentes (Artículo ${article} del CFF)${padding}`,
    HEADER,
    ...rows.map(createRow),
  ];
  return Buffer.from(`${lines.join('\r\n')}\r\n`, 'latin1');
}

/** `rows`, and two cleared taxpayers that make it a complete list. */
export function createCompleteListFile(rows, options = {}) {
  return createListFile(
    [...rows, ['DES010101AA1', 'Desvirtuado'], ['FAV010101AA1', 'Sentencia Favorable']],
    options,
  );
}

export function sendTaxpayerList(client, content, query = {}) {
  const form = new FormData();
  form.append('file', new Blob([content]));
  return client.post(`/taxpayer-list?${new URLSearchParams(query)}`, form);
}

export function uploadTaxpayerList(company, rows, options = {}) {
  return getBody(sendTaxpayerList(company.owner, createCompleteListFile(rows, options)));
}
