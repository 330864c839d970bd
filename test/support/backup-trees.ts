import { createProDependencies, exportArchive } from '@test/support/backups';
import { insertTree } from '@test/support/tree';

export async function exportTree(paths: string[]) {
  const dependencies = await createProDependencies();
  await insertTree(dependencies, paths);
  return exportArchive(dependencies);
}

export async function createProDependenciesWithTree(paths: string[]) {
  const dependencies = await createProDependencies(2);
  await insertTree(dependencies, paths);
  return dependencies;
}
