import { injectFaults } from './inject-faults';
import { insertFolder, setSettings } from './items';

const createInitialState = async () => undefined;

test('reports an operation that commits in two transactions', async () => {
  const { violations } = await injectFaults({
    createInitialState,
    async runOperation(dependencies) {
      await insertFolder(dependencies, { name: 'A' });
      await setSettings(dependencies, { defaultView: 'list' });
    },
  });

  expect(violations).toEqual([
    expect.stringMatching(/^partial state.*BEGIN/),
    expect.stringMatching(/^partial state.*INSERT INTO settings/),
    expect.stringMatching(/^partial state.*COMMIT/),
  ]);
});

test('reports an operation that hides a failed file write', async () => {
  const report = await injectFaults({
    createInitialState,
    runOperation: ({ appFiles }) => appFiles.writeBytes(new Uint8Array(1), 'bin').catch(() => undefined),
    readState: async ({ fileSystem }) => fileSystem.listUris(),
  });

  expect(report.violations).toContainEqual(expect.stringMatching(/^unreported failure.*writeFile/));
});
