import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { dropDatabase, prepareDatabase } from '../../dev/databases.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const name = `dupla_test_${randomBytes(4).toString('hex')}`;
  await prepareDatabase(name);
  project.provide('templateDatabaseName', name);
  return () => dropDatabase(name);
}
