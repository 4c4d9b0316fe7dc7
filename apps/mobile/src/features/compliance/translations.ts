import * as complements from './complements/translations';
import * as diot from './diot/translations';
import * as exportTexts from './exports/translations';
import * as vat from './vat/translations';

export const en = {
  toReview: 'To review',
  returns: 'Monthly returns',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  complements: complements.en,
  diot: diot.en,
  exports: exportTexts.en,
  vat: vat.en,
  errors: {
    DIOT_SUPPLIER_INCOMPLETE: '{{supplierName}} lacks details that the file needs.',
    EXPORT_ENDS_BEFORE_START: 'The last day is before the first.',
    EXPORT_TOO_LARGE:
      'A file holds at most {{maximum, number}} rows. Choose a shorter period or more filters.',
  },
};

export const es: typeof en = {
  toReview: 'Por revisar',
  returns: 'Declaraciones del mes',
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  complements: complements.es,
  diot: diot.es,
  exports: exportTexts.es,
  vat: vat.es,
  errors: {
    DIOT_SUPPLIER_INCOMPLETE: 'A {{supplierName}} le faltan datos para el archivo.',
    EXPORT_ENDS_BEFORE_START: 'El último día es anterior al primero.',
    EXPORT_TOO_LARGE:
      'Un archivo admite hasta {{maximum, number}} filas. Elige un periodo más corto o más filtros.',
  },
};
