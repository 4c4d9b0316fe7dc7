import { stateCodes, states } from '@workforce/domain/compliance/calendar/states';

export const stateOptions = stateCodes.map((code) => ({ value: code, label: states[code].name }));
