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
    hint: 'The last day is paid. The employee keeps their payslips and documents in the app.',
    confirmTitle: 'Terminate {{name}}?',
    confirmMessage:
      'Their shifts after {{date}} are removed, and they cannot check in after that day.',
  },
  cancellation: {
    action: 'Undo termination',
    confirmTitle: 'Undo this termination?',
    confirmMessage:
      '{{name}} is paid as if they had never left, and keeps their seniority. Schedule their shifts again. If they left and came back, use Rehire instead.',
  },
  rehire: {
    title: 'Rehire employee',
    action: 'Rehire',
    date: 'New hire date',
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
    hint: 'El último día se paga. El empleado conserva sus recibos y documentos en la app.',
    confirmTitle: '¿Dar de baja a {{name}}?',
    confirmMessage:
      'Se quitan sus turnos posteriores al {{date}} y ya no podrá checar después de ese día.',
  },
  cancellation: {
    action: 'Deshacer baja',
    confirmTitle: '¿Deshacer esta baja?',
    confirmMessage:
      'A {{name}} se le paga como si nunca se hubiera ido y conserva su antigüedad. Vuelve a programar sus turnos. Si se fue y regresó, mejor registra su reingreso.',
  },
  rehire: {
    title: 'Reingreso',
    action: 'Registrar reingreso',
    date: 'Fecha de reingreso',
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
    EMPLOYMENT_OVERLAP: 'Su baja anterior fue el {{date}}. Elige un día posterior.',
    HIRE_AFTER_TERMINATION: 'Su último día es el {{date}}. Elige ese día o uno anterior.',
    EMPLOYEE_HAS_HISTORY:
      'Este empleado ya tiene asistencia, un recibo o una cuenta. Mejor registra su baja.',
  },
};
