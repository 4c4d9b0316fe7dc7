export const en = {
  flags: {
    mockLocation: 'An app simulated the location.',
    wrongClock: "The time was corrected: the phone's clock read {{instant}}.",
    lateUpload: 'Received over 24 hours later, on {{instant}}.',
  },
  statuses: { pending: 'To review', accepted: 'Accepted', rejected: 'Rejected' },
  pendingEffects: { counted: 'Counts for now', notCounted: 'Does not count yet' },
  effects: { counted: 'Counts', notCounted: 'Does not count' },
  acceptedBy: 'Accepted by {{name}}',
  rejectedBy: 'Rejected by {{name}}',
  withoutShift: '{{plantName}}, without a shift',
  empty: { pending: 'Nothing to review', decided: 'No reviews yet' },
  emptyHint:
    'A check-in shows here if its location was simulated, the phone’s clock was wrong, or it was received over 24 hours later.',
  formTitle_one: 'Review check-in',
  formTitle_other: 'Review check-ins',
  summary: '{{count, number}} check-ins',
  mockHint_one: 'Accept a simulated location only if you know that the employee was at the plant.',
  mockHint_other:
    '{{count, number}} have a simulated location. Accept them only if you know that those employees were at the plant.',
  choices: {
    accept: { label: 'Accept', description: 'Counts for attendance and pay.' },
    reject: { label: 'Reject', description: 'Does not count. The day may become an absence.' },
  },
};

export const es: typeof en = {
  flags: {
    mockLocation: 'Una app simuló la ubicación.',
    wrongClock: 'Se corrigió la hora: el teléfono marcaba {{instant}}.',
    lateUpload: 'Llegó más de 24 horas después, el {{instant}}.',
  },
  statuses: { pending: 'Por revisar', accepted: 'Aceptada', rejected: 'Rechazada' },
  pendingEffects: { counted: 'Cuenta por ahora', notCounted: 'Aún no cuenta' },
  effects: { counted: 'Cuenta', notCounted: 'No cuenta' },
  acceptedBy: 'Aceptó {{name}}',
  rejectedBy: 'Rechazó {{name}}',
  withoutShift: '{{plantName}}, sin turno',
  empty: { pending: 'Nada por revisar', decided: 'Aún no hay revisiones' },
  emptyHint:
    'Aquí aparece una checada si su ubicación fue simulada, si el reloj del teléfono estaba mal o si llegó más de 24 horas después.',
  formTitle_one: 'Revisar checada',
  formTitle_other: 'Revisar checadas',
  summary: '{{count, number}} checadas',
  mockHint_one:
    'Acepta una ubicación simulada solo si te consta que la persona estaba en la planta.',
  mockHint_other:
    '{{count, number}} tienen ubicación simulada. Acéptalas solo si te consta que esas personas estaban en la planta.',
  choices: {
    accept: { label: 'Aceptar', description: 'Cuenta para la asistencia y el pago.' },
    reject: { label: 'Rechazar', description: 'No cuenta. El día puede quedar como falta.' },
  },
};
