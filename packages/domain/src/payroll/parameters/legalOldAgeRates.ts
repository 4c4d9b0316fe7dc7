import { employerOldAgeNames, type ScalarEntry } from './schemas';

/** By year, in the order of `employerOldAgeNames`. Those of the last year stay in force. */
const percentsByYear: Record<number, string[]> = {
  2024: ['3.150', '3.413', '4.000', '4.353', '4.588', '4.756', '4.882', '5.331'],
  2025: ['3.150', '3.544', '4.426', '4.954', '5.307', '5.559', '5.747', '6.422'],
  2026: ['3.150', '3.676', '4.851', '5.556', '6.026', '6.361', '6.613', '7.513'],
  2027: ['3.150', '3.807', '5.276', '6.157', '6.745', '7.164', '7.479', '8.603'],
  2028: ['3.150', '3.939', '5.701', '6.759', '7.464', '7.967', '8.345', '9.694'],
  2029: ['3.150', '4.070', '6.126', '7.360', '8.183', '8.770', '9.211', '10.784'],
  2030: ['3.150', '4.202', '6.552', '7.962', '8.902', '9.573', '10.077', '11.875'],
};

export const legalOldAgeEntries: ScalarEntry[] = Object.entries(percentsByYear).flatMap(
  ([year, percents]) =>
    employerOldAgeNames.map((name, index) => ({
      id: null,
      name,
      validFrom: `${year}-01-01`,
      validTo: null,
      value: String(percents[index]),
      legalSource: 'LSS art. 168-II; Decreto, DOF 2020-12-16, transitorio segundo',
    })),
);
