export const en = {
  template: 'Template',
  totals: 'Totals',
  import_one: 'Import 1 row',
  import_other: 'Import {{count}} rows',
  rowCount_one: '1 row',
  rowCount_other: '{{count}} rows',
  saved_one: '1 row was saved.',
  saved_other: '{{count}} rows were saved.',
  upToDate: 'Everything in this file is already saved.',
  errors: {
    NO_SUCH_EMPLOYEE: 'No employee of this company has this number or identifier.',
    REPEATED_ROW: 'It repeats row {{otherRow}}. Remove one of them.',
    NOT_AN_INTEGER: 'Enter a whole number.',
  },
};

export const es: typeof en = {
  template: 'Plantilla',
  totals: 'Totales',
  import_one: 'Importar 1 fila',
  import_other: 'Importar {{count}} filas',
  rowCount_one: '1 fila',
  rowCount_other: '{{count}} filas',
  saved_one: 'Se guardó 1 fila.',
  saved_other: 'Se guardaron {{count}} filas.',
  upToDate: 'Todo lo de este archivo ya está guardado.',
  errors: {
    NO_SUCH_EMPLOYEE: 'Nadie en esta empresa tiene este número o identificador.',
    REPEATED_ROW: 'Repite la fila {{otherRow}}. Quita una de las dos.',
    NOT_AN_INTEGER: 'Escribe un número entero.',
  },
};
