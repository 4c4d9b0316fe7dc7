export const en = {
  detail: {
    title: 'Request',
    openEmployee: 'Balance and other time off',
    balanceIfApproved: 'Balance if approved',
    withdraw: 'Cancel request',
    withdrawTitle: 'Cancel this request?',
  },
  events: {
    requested: 'Requested',
    shortened: 'Ended early (it was through {{date}})',
    termination: 'the employment ends',
  },
  reasonForm: {
    reject: { title: 'Reject request', hint: 'The employee sees the reason.' },
    cancel: {
      title: 'Cancel request',
      hint: 'The employee sees the reason. Vacation days return to the balance, and a missed shift counts as an absence.',
    },
  },
  shorten: {
    title: 'End early',
    endDate: 'New last day',
    hint: 'The shifts after that day are due again, and unused vacation returns to the balance.',
  },
  certificate: {
    title: 'IMSS certificate',
    kind: 'Cause',
    kinds: { illness: 'Illness', workRisk: 'Work risk', maternity: 'Maternity' },
    folio: 'Series and folio',
    file: 'Photo or PDF',
    fileHint: 'It can also be attached later.',
    attach: 'Attach',
  },
};

export const es: typeof en = {
  detail: {
    title: 'Solicitud',
    openEmployee: 'Saldo y otras solicitudes',
    balanceIfApproved: 'Saldo si se aprueba',
    withdraw: 'Cancelar solicitud',
    withdrawTitle: '¿Cancelar esta solicitud?',
  },
  events: {
    requested: 'Solicitada',
    shortened: 'Terminada antes (era hasta el {{date}})',
    termination: 'baja del empleado',
  },
  reasonForm: {
    reject: { title: 'Rechazar solicitud', hint: 'El empleado verá el motivo.' },
    cancel: {
      title: 'Cancelar solicitud',
      hint: 'El empleado verá el motivo. Los días de vacaciones vuelven al saldo, y un turno no trabajado cuenta como falta.',
    },
  },
  shorten: {
    title: 'Terminar antes',
    endDate: 'Nuevo último día',
    hint: 'Los turnos posteriores vuelven a contar, y las vacaciones no usadas regresan al saldo.',
  },
  certificate: {
    title: 'Certificado del IMSS',
    kind: 'Ramo',
    kinds: {
      illness: 'Enfermedad general',
      workRisk: 'Riesgo de trabajo',
      maternity: 'Maternidad',
    },
    folio: 'Serie y folio',
    file: 'Foto o PDF',
    fileHint: 'También se puede adjuntar después.',
    attach: 'Adjuntar',
  },
};
