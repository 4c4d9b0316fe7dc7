export const en = {
  open: 'Import statement',
  title: 'Bank statement',
  banks: 'BBVA, Banorte, Santander or Banamex',
  instructions:
    'In online banking, export the account’s transactions as .csv, .txt, .exp or .xlsx. A PDF cannot be read.',
  footnote:
    'Importing changes no balance. The dates may overlap an earlier statement: nothing is added twice.',
  history: 'Earlier imports',
  progress: '{{matchedCount, number}} of {{lineCount, number}} matched',
  undoTitle: 'Undo this import?',
  undoMessage_one: 'The line that it added ({{period}}) is removed. No balance changes.',
  undoMessage_other:
    'The {{count, number}} lines that it added ({{period}}) are removed. No balance changes.',
  hasErrors_one: 'The file has 1 error, so nothing is imported. Export it again from the bank.',
  hasErrors_other:
    'The file has {{count, number}} errors, so nothing is imported. Export it again from the bank.',
  newCount_zero: 'No new lines',
  newCount_one: '1 new line',
  newCount_other: '{{count, number}} new lines',
  deposits: 'Deposits',
  charges: 'Charges',
  closingBalance: 'Closing balance',
  duplicateCount_one: '1 line was imported before.',
  duplicateCount_other: '{{count, number}} lines were imported before.',
  beforeOpeningCount_one:
    '1 line is before {{date}}, so the account’s opening balance already includes it.',
  beforeOpeningCount_other:
    '{{count, number}} lines are before {{date}}, so the account’s opening balance already includes them.',
  zeroAmountCount_one: '1 line has no amount and is left out.',
  zeroAmountCount_other: '{{count, number}} lines have no amount and are left out.',
  newLines: 'New lines',
  submit_one: 'Import 1 line',
  submit_other: 'Import {{count, number}} lines',
  done_one: '1 line was imported.',
  done_other: '{{count, number}} lines were imported.',
};

export const es: typeof en = {
  open: 'Importar estado de cuenta',
  title: 'Estado de cuenta',
  banks: 'BBVA, Banorte, Santander o Banamex',
  instructions:
    'En tu banca en línea, exporta los movimientos de la cuenta como .csv, .txt, .exp o .xlsx. No se puede leer un PDF.',
  footnote:
    'Importar no cambia ningún saldo. Las fechas pueden traslaparse con las de otro estado de cuenta: nada se duplica.',
  history: 'Importaciones anteriores',
  progress: '{{matchedCount, number}} de {{lineCount, number}} conciliados',
  undoTitle: '¿Deshacer esta importación?',
  undoMessage_one: 'Se quita el movimiento que agregó ({{period}}). Ningún saldo cambia.',
  undoMessage_other:
    'Se quitan los {{count, number}} movimientos que agregó ({{period}}). Ningún saldo cambia.',
  hasErrors_one:
    'El archivo tiene 1 error y no se importa nada. Expórtalo de nuevo desde el banco.',
  hasErrors_other:
    'El archivo tiene {{count, number}} errores y no se importa nada. Expórtalo de nuevo desde el banco.',
  newCount_zero: 'Sin movimientos nuevos',
  newCount_one: '1 movimiento nuevo',
  newCount_other: '{{count, number}} movimientos nuevos',
  deposits: 'Depósitos',
  charges: 'Cargos',
  closingBalance: 'Saldo final',
  duplicateCount_one: '1 movimiento ya se había importado.',
  duplicateCount_other: '{{count, number}} movimientos ya se habían importado.',
  beforeOpeningCount_one:
    '1 movimiento es anterior al {{date}} y ya está en el saldo inicial de la cuenta.',
  beforeOpeningCount_other:
    '{{count, number}} movimientos son anteriores al {{date}} y ya están en el saldo inicial de la cuenta.',
  zeroAmountCount_one: '1 movimiento no tiene importe y se omite.',
  zeroAmountCount_other: '{{count, number}} movimientos no tienen importe y se omiten.',
  newLines: 'Movimientos nuevos',
  submit_one: 'Importar 1 movimiento',
  submit_other: 'Importar {{count, number}} movimientos',
  done_one: 'Se importó 1 movimiento.',
  done_other: 'Se importaron {{count, number}} movimientos.',
};
