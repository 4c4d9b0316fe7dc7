export const en = {
  title: 'Bank file',
  awaitingApproval: 'Upload the file once Treasury has approved this payment.',
  untested:
    "No file from this app has been tried on a real bank portal. Check the portal's summary before you authorize it.",
  statuses: { filed: 'In a file', ready: 'Ready for the file', omitted: 'Left out' },
  lineCount_one: '1 employee',
  lineCount_other: '{{count, number}} employees',
  omittedCount_one: '1 employee that the file does not pay',
  omittedCount_other: '{{count, number}} employees that the file does not pay',
  reasons: {
    zeroNet: 'Nothing to pay',
    paidOtherwise: 'Paid by other means',
    missingClabe: 'No CLABE',
    invalidClabe: 'The CLABE has a wrong check digit',
    unreachableBank: 'No file from this account reaches their bank',
    invalidName: 'The bank needs their name in Latin letters',
    invalidEmployeeNumber: "The employee number doesn't fit this bank's file",
  },
  noLines: 'Nobody is in this list.',
  openEmployee: "Open the employee's record",
  lineActions: {
    paidOtherwise: 'Mark as paid by other means',
    notPaid: 'Mark as not paid yet',
    returned: 'The bank returned this transfer',
  },
  returnTitle: 'Pay it again?',
  returnMessage:
    'The next file will pay {{amount}} to {{name}}. Correct the CLABE first if it was wrong.',
  confirmReturn: 'Pay again',
  createFile: 'Create and share file',
  nextFileTitle: 'Create another file?',
  nextFileMessage_one:
    'It pays {{amount}} to 1 employee who is in no earlier file. Check that they were not paid by other means.',
  nextFileMessage_other:
    'It pays {{amount}} to {{count, number}} employees who are in no earlier file. Check that none was paid by other means.',
  confirmNextFile: 'Create',
  fileSummary_one: '{{amount}} · 1 transfer · {{date}}',
  fileSummary_other: '{{amount}} · {{count, number}} transfers · {{date}}',
  share: 'Share {{name}}',
  isDiscarded: 'Discarded',
  discard: 'Discard file',
  discardTitle: 'Discard {{name}}?',
  discardMessage:
    'Only if the bank did not pay it, because the next file pays its {{amount}} again.',
};

export const es: typeof en = {
  title: 'Dispersión',
  awaitingApproval: 'Sube el archivo cuando Tesorería apruebe este pago.',
  untested:
    'Ningún archivo de esta app se ha probado en el portal de un banco. Revisa el resumen del portal antes de autorizarlo.',
  statuses: { filed: 'En un archivo', ready: 'Por dispersar', omitted: 'Fuera del archivo' },
  lineCount_one: '1 empleado',
  lineCount_other: '{{count, number}} empleados',
  omittedCount_one: '1 empleado que el archivo no paga',
  omittedCount_other: '{{count, number}} empleados que el archivo no paga',
  reasons: {
    zeroNet: 'Sin neto por pagar',
    paidOtherwise: 'Se pagó por otro medio',
    missingClabe: 'Sin CLABE',
    invalidClabe: 'La CLABE tiene mal el dígito verificador',
    unreachableBank: 'Ningún archivo de esta cuenta llega a su banco',
    invalidName: 'El banco necesita su nombre en letras latinas',
    invalidEmployeeNumber: 'Su número de empleado no cabe en el archivo del banco',
  },
  noLines: 'No hay nadie en esta lista.',
  openEmployee: 'Abrir su expediente',
  lineActions: {
    paidOtherwise: 'Marcar como pagado por otro medio',
    notPaid: 'Marcar como aún no pagado',
    returned: 'El banco devolvió este pago',
  },
  returnTitle: '¿Pagarlo de nuevo?',
  returnMessage:
    'El siguiente archivo pagará {{amount}} a {{name}}. Si la CLABE estaba mal, corrígela antes.',
  confirmReturn: 'Pagar de nuevo',
  createFile: 'Generar y compartir archivo',
  nextFileTitle: '¿Generar otro archivo?',
  nextFileMessage_one:
    'Paga {{amount}} a 1 empleado que no está en un archivo anterior. Revisa que no se le haya pagado por otro medio.',
  nextFileMessage_other:
    'Paga {{amount}} a {{count, number}} empleados que no están en un archivo anterior. Revisa que a ninguno se le haya pagado por otro medio.',
  confirmNextFile: 'Generar',
  fileSummary_one: '{{amount}} · 1 pago · {{date}}',
  fileSummary_other: '{{amount}} · {{count, number}} pagos · {{date}}',
  share: 'Compartir {{name}}',
  isDiscarded: 'Descartado',
  discard: 'Descartar archivo',
  discardTitle: '¿Descartar {{name}}?',
  discardMessage:
    'Solo si el banco no lo pagó, porque el siguiente archivo vuelve a pagar sus {{amount}}.',
};
