export const en = {
  terminationDate: 'Last day',
  scheduledTermination: 'Scheduled termination',
  pastEmployments: 'Earlier employments',
  cause: 'Cause',
  causes: {
    resignation: 'Resignation',
    contractEnd: 'End of contract',
    abandonment: 'Job abandonment',
    absenteeism: 'Absenteeism',
    dismissal: 'Dismissal',
    retirement: 'Retirement',
    pension: 'Pension',
    death: 'Death',
    closure: 'Workplace closure',
    other: 'Other',
  },
  termination: {
    title: 'Terminate employment',
    action: 'Terminate',
    hint: 'The last day is paid. In the app, the employee keeps their payslips and documents, and loses any role except Owner.',
    confirmTitle: 'Terminate {{name}}?',
    confirmMessage:
      'Their shifts after {{date}} are removed, and they cannot check in after that day.',
  },
  cancellation: {
    action: 'Undo termination',
    confirmTitle: 'Undo this termination?',
    confirmMessage:
      '{{name}} is paid as if they had never left, and keeps their seniority. A settlement that is not approved is deleted. Schedule their shifts again. If they left and came back, use Rehire instead.',
  },
  rehire: {
    title: 'Rehire employee',
    action: 'Rehire',
    date: 'New hire date',
    cancel: 'Undo rehire',
    cancelTitle: 'Undo this rehire?',
    cancelMessage:
      'Do this if {{name}} never came back. The earlier termination applies again, and the new shifts are removed.',
    hint: 'The record keeps its history and documents. Seniority starts again, and onboarding asks for a new contract.',
  },
  deletion: {
    action: 'Delete record',
    confirmTitle: 'Delete this record?',
    confirmMessage:
      'The record of {{name}} is deleted with its documents and shifts. Do this only if it was created by mistake.',
  },
  errors: {
    TERMINATION_BEFORE_HIRE: 'The employee was hired on {{date}}. Choose that day or a later one.',
    WORKED_AFTER_TERMINATION:
      'The employee worked on {{date}}. Choose that day or a later one, or correct that shift in Attendance.',
    WORKED_BEFORE_HIRE: '{{name}} worked on {{date}}, so the hire date cannot be later.',
    TERMINATION_PENDING: 'This employee leaves on {{date}}. Undo that termination first.',
    EMPLOYMENT_OVERLAP: 'The previous employment ended on {{date}}. Choose a later day.',
    HIRE_AFTER_TERMINATION: 'The employment ends on {{date}}. Choose that day or an earlier one.',
    EMPLOYEE_HAS_HISTORY:
      'This employee has attendance, a payslip or an account. Terminate the employment instead.',
  },
};

export const es: typeof en = {
  terminationDate: 'Último día',
  scheduledTermination: 'Baja programada',
  pastEmployments: 'Periodos anteriores',
  cause: 'Causa',
  causes: {
    resignation: 'Separación voluntaria',
    contractEnd: 'Término de contrato',
    abandonment: 'Abandono de empleo',
    absenteeism: 'Ausentismo',
    dismissal: 'Rescisión de contrato',
    retirement: 'Jubilación',
    pension: 'Pensión',
    death: 'Defunción',
    closure: 'Clausura',
    other: 'Otra',
  },
  termination: {
    title: 'Registrar baja',
    action: 'Dar de baja',
    hint: 'El último día se paga. En la app conserva sus recibos y documentos, y pierde cualquier rol salvo el de propietario.',
    confirmTitle: '¿Dar de baja a {{name}}?',
    confirmMessage:
      'Se quitan sus turnos posteriores al {{date}} y ya no podrá checar después de ese día.',
  },
  cancellation: {
    action: 'Deshacer baja',
    confirmTitle: '¿Deshacer esta baja?',
    confirmMessage:
      'A {{name}} se le paga como si nunca se hubiera ido y conserva su antigüedad. Si su finiquito no está aprobado, se elimina. Vuelve a programar sus turnos. Si se fue y regresó, mejor registra su reingreso.',
  },
  rehire: {
    title: 'Reingreso',
    action: 'Registrar reingreso',
    date: 'Fecha de reingreso',
    cancel: 'Deshacer reingreso',
    cancelTitle: '¿Deshacer este reingreso?',
    cancelMessage:
      'Hazlo si {{name}} nunca regresó. Vuelve a aplicar su baja anterior y se quitan sus nuevos turnos.',
    hint: 'El expediente conserva su historial y sus documentos. La antigüedad empieza de nuevo y el ingreso pide un contrato nuevo.',
  },
  deletion: {
    action: 'Eliminar expediente',
    confirmTitle: '¿Eliminar este expediente?',
    confirmMessage:
      'Se elimina el expediente de {{name}} con sus documentos y turnos. Hazlo solo si se creó por error.',
  },
  errors: {
    TERMINATION_BEFORE_HIRE: 'Ingresó el {{date}}. Elige ese día o uno posterior.',
    WORKED_AFTER_TERMINATION:
      'Trabajó el {{date}}. Elige ese día o uno posterior, o corrige ese turno en Asistencia.',
    WORKED_BEFORE_HIRE: '{{name}} trabajó el {{date}}, así que su ingreso no puede ser posterior.',
    TERMINATION_PENDING: 'Este empleado causa baja el {{date}}. Primero deshaz esa baja.',
    EMPLOYMENT_OVERLAP: 'Su baja anterior fue el {{date}}. Elige un día posterior.',
    HIRE_AFTER_TERMINATION: 'Su último día es el {{date}}. Elige ese día o uno anterior.',
    EMPLOYEE_HAS_HISTORY:
      'Este empleado ya tiene asistencia, un recibo o una cuenta. Mejor registra su baja.',
  },
};
