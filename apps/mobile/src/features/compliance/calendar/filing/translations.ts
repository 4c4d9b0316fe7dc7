export const en = {
  title: 'Filing',
  markFiled: 'Mark as filed',
  date: 'Date filed',
  optional: 'Optional',
  amount: 'Amount paid',
  reference: 'Reference',
  referenceHint: 'The operation number or payment reference.',
  formHint:
    'This only records the filing; nothing is sent to the authority. You attach the receipt next.',
  author: 'Recorded by',
  receipt: 'Receipt',
  attachReceipt: 'Attach receipt',
  undo: 'Undo filing',
  undoTitle: 'Undo this filing?',
  undoMessage: '{{name}}, {{period}}, will no longer show as filed.',
  undoWithReceiptMessage:
    '{{name}}, {{period}}, will no longer show as filed, and its receipt will be deleted.',
};

export const es: typeof en = {
  title: 'Presentación',
  markFiled: 'Marcar como presentada',
  date: 'Fecha de presentación',
  optional: 'Opcional',
  amount: 'Importe pagado',
  reference: 'Referencia',
  referenceHint: 'El número de operación o la línea de captura.',
  formHint: 'Aquí solo se registra; no se envía nada a la autoridad. Después adjuntas el acuse.',
  author: 'Registró',
  receipt: 'Acuse',
  attachReceipt: 'Adjuntar acuse',
  undo: 'Deshacer registro',
  undoTitle: '¿Deshacer este registro?',
  undoMessage: '{{name}}, {{period}}, dejará de aparecer como presentada.',
  undoWithReceiptMessage:
    '{{name}}, {{period}}, dejará de aparecer como presentada y se eliminará su acuse.',
};
