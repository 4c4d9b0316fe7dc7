import { createTestDatabase } from './testDatabase';

export default async function createTemplateDatabase(project) {
  const template = await createTestDatabase();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
