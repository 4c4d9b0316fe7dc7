import type { NewCompany } from '@workforce/domain/companies/schemas';
import type { PresetName } from '@workforce/domain/members/presets';
import type { NewPlant } from '@workforce/domain/projects/plantSchemas';

export const DEMO_PASSWORD = 'workforce-demo';

export const demoEmails: Record<PresetName, string> = {
  owner: 'owner@demo.example',
  financeOfficer: 'finance@demo.example',
  recruiter: 'recruiter@demo.example',
  payrollClerk: 'payroll@demo.example',
  supervisor: 'supervisor@demo.example',
  accountant: 'accountant@demo.example',
  employee: 'employee@demo.example',
};

export const demoStaff: { presetName: PresetName; displayName: string }[] = [
  { presetName: 'financeOfficer', displayName: 'Ricardo Sada Lozano' },
  { presetName: 'recruiter', displayName: 'Mariana Leal Ochoa' },
  { presetName: 'payrollClerk', displayName: 'Patricia Villarreal Mora' },
  { presetName: 'supervisor', displayName: 'Ernesto Quiroga Luna' },
  { presetName: 'accountant', displayName: 'Silvia Montemayor Rey' },
];

export interface DemoCompany extends NewCompany {
  plants: (NewPlant & { headcountByProject: Record<string, number> })[];
}

export const demoCompanies: DemoCompany[] = [
  {
    name: 'Autopartes Sierra Madre',
    rfc: 'ASM140312KTA',
    employerReg: 'D4518723106',
    timeZone: 'America/Monterrey',
    plants: [
      {
        name: 'Planta Apodaca',
        lat: 25.78,
        lng: -100.18,
        radiusM: 200,
        headcountByProject: { Estampado: 18, Soldadura: 12 },
      },
      {
        name: 'Planta Ramos Arizpe',
        lat: 25.56,
        lng: -100.93,
        radiusM: 300,
        headcountByProject: { 'Ensamble de ejes': 12 },
      },
    ],
  },
  {
    name: 'Ensambles de la Frontera',
    rfc: 'EFR180927H50',
    employerReg: 'Z3267190104',
    timeZone: 'America/Tijuana',
    plants: [
      {
        name: 'Planta Otay',
        lat: 32.535,
        lng: -116.92,
        radiusM: 250,
        wageZone: 'northernBorder',
        headcountByProject: { Arneses: 15, 'Control de calidad': 6 },
      },
    ],
  },
  {
    name: 'Talento Industrial del Bajío',
    rfc: 'TIB200115QAA',
    employerReg: 'E2390458102',
    timeZone: 'America/Mexico_City',
    plants: [
      {
        name: 'CEDIS El Marqués',
        lat: 20.57,
        lng: -100.27,
        radiusM: 400,
        headcountByProject: { Almacén: 9, Embarques: 6 },
      },
    ],
  },
];
