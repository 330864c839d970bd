import { createProPhone, exportArchive } from '@test/support/backups';
import { insertTree } from '@test/support/tree';

export async function exportTree(paths: string[]) {
  const phone = await createProPhone();
  await insertTree(phone, paths);
  return exportArchive(phone);
}

export async function createProDependenciesWithTree(paths: string[]) {
  const phone = await createProPhone(2);
  await insertTree(phone, paths);
  return phone;
}
