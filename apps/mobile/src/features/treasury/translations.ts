import * as allocations from './allocations/translations';
import * as errors from './errorTranslations';

export const en = { allocations: allocations.en, errors: errors.en };

export const es: typeof en = { allocations: allocations.es, errors: errors.es };
