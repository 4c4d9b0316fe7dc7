export const en = {
  title: 'Final settlement',
  pending: 'Settlements to prepare',
  emptyTitle: 'No settlement is pending',
  emptyMessage: 'Record a termination in the employee’s record, and it appears here.',
  notPrepared: 'Not prepared yet',
  lastDay: 'Last day: {{date}}',
  preview: 'Settlement preview',
  create: 'Create settlement',
  terms: 'Settlement terms',
  saveTerms: 'Save and recalculate',
  reason: 'Legal ground',
  reasons: {
    resignation: 'Resignation or retirement',
    contractEnd: 'End of contract',
    justifiedDismissal: 'Dismissal with cause',
    unjustifiedDismissal: 'Dismissal without cause',
    workerRescission: 'Employee leaves with cause',
    closure: 'Workplace closure',
    death: 'Death',
  },
  reasonHints: {
    resignation: 'Finiquito, and the seniority premium after 15 years',
    contractEnd: 'Finiquito, and the seniority premium after 15 years',
    justifiedDismissal: 'Finiquito and seniority premium',
    unjustifiedDismissal: 'Finiquito, seniority premium and three months',
    workerRescission: 'Finiquito, seniority premium, three months and 20 days a year',
    closure: 'Finiquito, seniority premium and three months',
    death: 'Finiquito and seniority premium',
  },
  includesServiceIndemnity: 'Add 20 days a year',
  serviceIndemnityHint:
    'Owed if you refuse reinstatement, and often agreed. A fixed-term contract has its own rule.',
  separationPayment: 'Agreed extra payment',
  paidThroughDate: 'Wages paid through',
  paidThroughHint: 'This employee has no payslip here. Check the last day that was paid.',
  includesWages: 'With the wages for {{dates}}',
  includesNoWages: 'No day of wages is pending',
  shortfall: '{{amount}} of the deductions cannot be withheld and remains owed.',
  supplement: {
    prepare: 'Prepare supplementary pay',
    hint: 'For overtime, corrected absences or a commission that came in after this settlement.',
    notice:
      'It has what changed since the settlement. To add a bonus or commission, open the line and tap +.',
  },
  errors: {
    SETTLEMENT_EXISTS: 'This employment already has a settlement. You can open it in Payroll.',
    SETTLEMENT_HAS_SUPPLEMENT:
      'This settlement has supplementary pay. Delete that first, or make the correction there.',
    SETTLEMENT_IS_FINAL:
      'The settlement for this termination is approved. Have Payroll reopen it first or, if it was paid, register a rehire.',
    TERMINATION_NOT_RECORDED: 'The termination has changed. Open the employee’s record again.',
  },
};

export const es: typeof en = {
  title: 'Finiquito',
  pending: 'Finiquitos por elaborar',
  emptyTitle: 'No hay finiquitos pendientes',
  emptyMessage: 'Registra una baja en el expediente del empleado y aparecerá aquí.',
  notPrepared: 'Por elaborar',
  lastDay: 'Último día: {{date}}',
  preview: 'Cálculo previo del finiquito',
  create: 'Crear finiquito',
  terms: 'Condiciones del finiquito',
  saveTerms: 'Guardar y recalcular',
  reason: 'Motivo legal',
  reasons: {
    resignation: 'Renuncia o retiro',
    contractEnd: 'Término de contrato',
    justifiedDismissal: 'Despido justificado',
    unjustifiedDismissal: 'Despido injustificado',
    workerRescission: 'Rescisión por el trabajador',
    closure: 'Cierre de la empresa',
    death: 'Defunción',
  },
  reasonHints: {
    resignation: 'Finiquito y, con 15 años o más, prima de antigüedad',
    contractEnd: 'Finiquito y, con 15 años o más, prima de antigüedad',
    justifiedDismissal: 'Finiquito y prima de antigüedad',
    unjustifiedDismissal: 'Finiquito, prima de antigüedad y tres meses',
    workerRescission: 'Finiquito, prima de antigüedad, tres meses y 20 días por año',
    closure: 'Finiquito, prima de antigüedad y tres meses',
    death: 'Finiquito y prima de antigüedad',
  },
  includesServiceIndemnity: 'Agregar 20 días por año',
  serviceIndemnityHint:
    'Se deben si niegas la reinstalación, y suelen pactarse. Un contrato temporal tiene su propia regla.',
  separationPayment: 'Gratificación pactada',
  paidThroughDate: 'Sueldo pagado hasta',
  paidThroughHint: 'Este empleado no tiene recibos aquí. Revisa el último día que se le pagó.',
  includesWages: 'Con el sueldo del {{dates}}',
  includesNoWages: 'Sin días de sueldo pendientes',
  shortfall: 'No se pueden retener {{amount}} de las deducciones, que quedan como adeudo.',
  supplement: {
    prepare: 'Preparar pago complementario',
    hint: 'Para horas extra, faltas corregidas o una comisión que llegaron después de este finiquito.',
    notice:
      'Trae lo que cambió desde el finiquito. Para agregar un bono o una comisión, abre el recibo y toca +.',
  },
  errors: {
    SETTLEMENT_EXISTS: 'Esta baja ya tiene finiquito. Puedes abrirlo en Nómina.',
    SETTLEMENT_HAS_SUPPLEMENT:
      'Este finiquito tiene un pago complementario. Elimínalo primero o haz ahí la corrección.',
    SETTLEMENT_IS_FINAL:
      'El finiquito de esta baja ya está aprobado. Pide a Nómina que lo reabra o, si ya se pagó, registra un reingreso.',
    TERMINATION_NOT_RECORDED: 'La baja cambió. Vuelve a abrir el expediente del empleado.',
  },
};
