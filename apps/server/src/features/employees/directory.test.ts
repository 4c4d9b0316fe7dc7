import { beforeAll, describe, expect, it } from 'vitest';
import { createTestCompany } from '../../../test/factories/companies';
import { createEmployee } from '../../../test/factories/employees';
import { createProject } from '../../../test/factories/projects';

let company;
let assembly;

beforeAll(async () => {
  company = await createTestCompany();
  assembly = await createProject(company, { name: 'Ensamble' });
  const packing = await createProject(company, {
    name: 'Empaque',
    plant: { id: assembly.plantId },
  });
  const otherPlantProject = await createProject(company, { name: 'Pintura' });
  for (const fields of [
    { name: 'Zoe Muñoz Ríos', employeeNumber: '1001', projectId: assembly.id },
    { name: 'Ángel Muñoz Peña', employeeNumber: '1002', projectId: packing.id },
    { name: 'beto luna', employeeNumber: 'B-77', projectId: otherPlantProject.id },
    { name: 'Érika Soto', employeeNumber: '1004', status: 'onboarding' },
  ]) {
    await createEmployee(company, fields);
  }
});

async function listNames(query) {
  const response = await company.owner.get(`/employees?${new URLSearchParams(query)}`);
  return response.body.items.map((employee) => employee.name);
}

describe('GET /employees', () => {
  it('pages in name order, ignoring accents and case', async () => {
    const { body: firstPage } = await company.owner.get('/employees?limit=2');

    expect(firstPage.items).toMatchObject([
      { name: 'Ángel Muñoz Peña', projectName: 'Empaque' },
      { name: 'beto luna', projectName: 'Pintura' },
    ]);
    expect(await listNames({ cursor: firstPage.nextCursor })).toEqual([
      'Érika Soto',
      'Zoe Muñoz Ríos',
    ]);
  });

  it.each([
    ['MUNOZ', ['Ángel Muñoz Peña', 'Zoe Muñoz Ríos']],
    ['peña angel', ['Ángel Muñoz Peña']],
    ['b-77', ['beto luna']],
    ['%', []],
  ])('finds by the search %j', async (search, expectedNames) => {
    expect(await listNames({ search })).toEqual(expectedNames);
  });

  it('filters by project', async () => {
    expect(await listNames({ projectId: assembly.id })).toEqual(['Zoe Muñoz Ríos']);
  });

  it("filters by the plant of the employee's project", async () => {
    expect(await listNames({ plantId: assembly.plantId })).toEqual([
      'Ángel Muñoz Peña',
      'Zoe Muñoz Ríos',
    ]);
  });

  it.each([{ projectId: 'none' }, { status: 'onboarding' }])('filters by %j', async (filter) => {
    expect(await listNames(filter)).toEqual(['Érika Soto']);
  });
});

describe('GET /employee-ids', () => {
  it('returns the ids that the list has for the same filter', async () => {
    const { body: page } = await company.owner.get('/employees?search=munoz');

    const { body } = await company.owner.get('/employee-ids?search=munoz');

    expect(body.ids).toHaveLength(2);
    expect(new Set(body.ids)).toEqual(new Set(page.items.map((employee) => employee.id)));
  });
});
