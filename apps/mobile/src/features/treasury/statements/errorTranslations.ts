export const en = {
  NOT_STATEMENT:
    'This is not a statement of BBVA, Banorte, Santander or Banamex. Export the transactions as .csv, .txt, .exp or .xlsx.',
  STATEMENT_COLUMN_MISSING: 'The file has no “{{name}}” column. Export it again from the bank.',
  STATEMENT_OF_OTHER_ACCOUNT:
    'This statement is of account {{fileAccountName}}, not of {{accountName}}.',
  STATEMENT_IN_OTHER_CURRENCY:
    'This statement is in {{fileCurrency}}, and {{accountName}} is in {{accountCurrency}}.',
  FUTURE_STATEMENT_DATE: 'This date is in the future.',
  SWAPPED_DATE:
    'Excel seems to have swapped the day and the month. Import the bank’s file without opening it.',
  DEPOSIT_AND_CHARGE: 'It has both a deposit and a charge.',
  BALANCE_GAP: 'This balance does not follow from the one before it. A row may be missing.',
  IMPORT_HAS_MATCHES: 'Some of its lines are matched. Undo those first.',
  LINE_NOT_PENDING: 'This line is already matched or ignored.',
  LINE_BEFORE_OPENING:
    'This line is before {{openingDate}}, so the opening balance already includes it.',
  MATCH_AMOUNT_DIFFERS: 'The amount or the account differs from the statement’s.',
  MATCH_NOT_SURE: 'The suggestion has changed. Review the line.',
  TRANSACTION_NOT_MATCHABLE: 'That transaction is reversed, or matched with another line.',
};

export const es: typeof en = {
  NOT_STATEMENT:
    'No es un estado de cuenta de BBVA, Banorte, Santander ni Banamex. Exporta los movimientos como .csv, .txt, .exp o .xlsx.',
  STATEMENT_COLUMN_MISSING:
    'Al archivo le falta la columna “{{name}}”. Expórtalo de nuevo desde el banco.',
  STATEMENT_OF_OTHER_ACCOUNT:
    'Este estado de cuenta es de la cuenta {{fileAccountName}}, no de {{accountName}}.',
  STATEMENT_IN_OTHER_CURRENCY:
    'Este estado de cuenta está en {{fileCurrency}} y {{accountName}} está en {{accountCurrency}}.',
  FUTURE_STATEMENT_DATE: 'Esta fecha es futura.',
  SWAPPED_DATE:
    'Parece que Excel intercambió el día y el mes. Importa el archivo del banco sin abrirlo.',
  DEPOSIT_AND_CHARGE: 'Tiene un depósito y un cargo a la vez.',
  BALANCE_GAP: 'Este saldo no cuadra con el anterior. Puede faltar una fila.',
  IMPORT_HAS_MATCHES: 'Tiene movimientos conciliados. Deshazlos primero.',
  LINE_NOT_PENDING: 'Este movimiento ya se concilió o se ignoró.',
  LINE_BEFORE_OPENING:
    'Este movimiento es anterior al {{openingDate}} y ya está en el saldo inicial.',
  MATCH_AMOUNT_DIFFERS: 'El importe o la cuenta no coinciden con el estado de cuenta.',
  MATCH_NOT_SURE: 'La sugerencia cambió. Revisa el movimiento.',
  TRANSACTION_NOT_MATCHABLE: 'Ese movimiento se revirtió o ya se concilió con otro.',
};
