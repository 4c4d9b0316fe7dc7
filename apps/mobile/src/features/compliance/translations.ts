import * as exportTexts from './exports/translations';

export const en = {
  exports: exportTexts.en,
  errors: {
    EXPORT_TOO_LARGE:
      'A file holds at most {{maximum, number}} rows. Choose a shorter period or more filters.',
  },
};

export const es: typeof en = {
  exports: exportTexts.es,
  errors: {
    EXPORT_TOO_LARGE:
      'Un archivo admite hasta {{maximum, number}} filas. Elige un periodo más corto o más filtros.',
  },
};
