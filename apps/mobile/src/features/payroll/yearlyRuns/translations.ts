export const en = {
  year: 'Year',
  paymentDate: 'Payment date',
  calculate: 'Calculate',
  existing: 'Already calculated for {{year}}',
  isrMethod: 'ISR method',
  isrBy: 'ISR: {{methodName}}',
  isrMethods: {
    article174: 'Spread over the year (art. 174)',
    article96: 'Added to the month (art. 96)',
  },
  isrMethodHints: {
    article174: 'The usual choice. It normally withholds less.',
    article96: 'The monthly table, on the wage plus this payment.',
  },
  errors: {
    YEARLY_RUN_EXISTS: '{{year}} has already been calculated. Open it from the top of this screen.',
    YEARLY_RUN_IS_EMPTY: 'Nobody is owed this payment for {{year}}.',
    OUTSIDE_AGUINALDO_YEAR: 'Choose a date in the aguinaldo’s year or the next.',
    BEFORE_FISCAL_YEAR_END: 'Choose a date after the fiscal year.',
  },
};

export const es: typeof en = {
  year: 'Año',
  paymentDate: 'Fecha de pago',
  calculate: 'Calcular',
  existing: 'Ya calculado para {{year}}',
  isrMethod: 'Método de ISR',
  isrBy: 'ISR: {{methodName}}',
  isrMethods: {
    article174: 'Reglamento (art. 174)',
    article96: 'Ley (art. 96)',
  },
  isrMethodHints: {
    article174: 'El habitual. Reparte el pago en el año y suele retener menos.',
    article96: 'La tarifa mensual, sobre el sueldo más este pago.',
  },
  errors: {
    YEARLY_RUN_EXISTS: '{{year}} ya está calculado. Ábrelo desde el inicio de esta pantalla.',
    YEARLY_RUN_IS_EMPTY: 'A nadie se le debe este pago de {{year}}.',
    OUTSIDE_AGUINALDO_YEAR: 'Elige una fecha del año del aguinaldo o del siguiente.',
    BEFORE_FISCAL_YEAR_END: 'Elige una fecha posterior al ejercicio.',
  },
};
