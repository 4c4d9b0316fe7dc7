export const en = {
  statuses: {
    draft: 'Draft',
    stamped: 'Stamped',
    sent: 'Sent',
    paid: 'Paid',
    cancelled: 'Cancelled',
  },
  types: { invoice: 'Invoice', creditNote: 'Credit note', paymentComplement: 'Payment complement' },
  overdue_one: '{{count}} day overdue',
  overdue_other: '{{count}} days overdue',
  dueToday: 'Due today',
  dueIn_one: 'Due tomorrow',
  dueIn_other: 'Due in {{count}} days',
  ofTotal: 'of {{total}}',
};

export const es: typeof en = {
  statuses: {
    draft: 'Borrador',
    stamped: 'Timbrada',
    sent: 'Enviada',
    paid: 'Pagada',
    cancelled: 'Cancelada',
  },
  types: {
    invoice: 'Factura',
    creditNote: 'Nota de crédito',
    paymentComplement: 'Complemento de pago',
  },
  overdue_one: 'Venció ayer',
  overdue_other: '{{count}} días vencida',
  dueToday: 'Vence hoy',
  dueIn_one: 'Vence mañana',
  dueIn_other: 'Vence en {{count}} días',
  ofTotal: 'de {{total}}',
};
