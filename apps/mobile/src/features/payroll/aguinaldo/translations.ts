export const en = {
  title: 'Aguinaldo',
  deadline: 'The law requires paying it before December 20.',
  late: 'This is late: the law requires paying it before December 20.',
  subtractsUnworkedDays: 'Subtract absences and sick leave',
  subtractsHint: 'Maternity and work-risk leave always count as worked.',
  scopeHint:
    'It covers everyone employed on the payment date. Whoever left earlier gets it in their settlement.',
  subtracted: 'Absences and sick leave are subtracted.',
  notSubtracted: 'Absences and sick leave count as worked.',
  anotherRunHint: 'Once approved, another run pays only those who were left out.',
};

export const es: typeof en = {
  title: 'Aguinaldo',
  deadline: 'Por ley se paga antes del 20 de diciembre.',
  late: 'Está fuera de plazo: por ley se paga antes del 20 de diciembre.',
  subtractsUnworkedDays: 'Descontar faltas e incapacidades',
  subtractsHint: 'Maternidad y riesgo de trabajo siempre cuentan como trabajados.',
  scopeHint:
    'Incluye a todo el personal vigente en la fecha de pago. Quien salió antes lo recibe en su finiquito.',
  subtracted: 'Se descuentan faltas e incapacidades.',
  notSubtracted: 'Faltas e incapacidades cuentan como trabajadas.',
  anotherRunHint: 'Una vez aprobado, otro cálculo paga solo a quienes quedaron fuera.',
};
