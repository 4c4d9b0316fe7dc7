export const en = {
  title: 'Payment complements',
  none: 'None missing',
  tabs: { issued: 'To issue', received: 'To request' },
  counts: { issued: '{{count, number}} to issue', received: '{{count, number}} to request' },
  hints: {
    issued:
      'These receipts on PPD invoices need a complement. Each leaves the list when you import its XML.',
    received:
      'Your suppliers owe a complement for these payments. Each leaves the list when you import its XML.',
  },
  deadline: 'Deadline: {{date}}',
  overdue: 'Overdue',
  overdueCount_one: '1 overdue',
  overdueCount_other: '{{count, number}} overdue',
  remind: 'Send a reminder to {{name}}',
  reminderOpening:
    'Hello, {{counterpartyName}}. Please send the payment complement (CFDI) for each of these payments from {{companyName}}, RFC {{rfc}}:',
  reminderPayment:
    'Invoice {{folio}}: {{amount}} paid on {{date}}\nUUID {{uuid}}\nDeadline: {{deadline}}',
  reminderClosing: 'Thank you.',
};

export const es: typeof en = {
  title: 'Complementos de pago',
  none: 'No falta ninguno',
  tabs: { issued: 'Por emitir', received: 'Por solicitar' },
  counts: { issued: '{{count, number}} por emitir', received: '{{count, number}} por solicitar' },
  hints: {
    issued:
      'A estos cobros de facturas PPD les falta complemento. Cada uno sale de la lista al importar su XML.',
    received:
      'Tus proveedores te deben el complemento de estos pagos. Cada uno sale de la lista al importar su XML.',
  },
  deadline: 'Fecha límite: {{date}}',
  overdue: 'Vencido',
  overdueCount_one: '1 vencido',
  overdueCount_other: '{{count, number}} vencidos',
  remind: 'Enviar un recordatorio a {{name}}',
  reminderOpening:
    'Buen día, {{counterpartyName}}. Les pedimos enviar el complemento de pago (CFDI) de cada uno de estos pagos de {{companyName}}, RFC {{rfc}}:',
  reminderPayment:
    'Factura {{folio}}: {{amount}} pagados el {{date}}\nUUID {{uuid}}\nFecha límite: {{deadline}}',
  reminderClosing: 'Gracias.',
};
