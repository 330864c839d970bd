import { isDeepStrictEqual } from 'node:util';

import { createSerializedDatabase } from '@/adapters/serialized-database';
import { StorageFullError } from '@/domain/errors';
import { FileAccessError } from '@/domain/files/file-errors';
import type { SqlParameters } from '@/ports/sql-database';

import { openTestConnection } from './create-test-database';
import { createTestDependencies, type TestDependencies } from './create-test-dependencies';

const STORAGE_METHOD_NAMES = ['createDirectory', 'renameEntry', 'moveEntry', 'deleteEntry'] as const;

export type FaultScenario<Input> = {
  /** Builds the old state on a new phone. It runs once for each fault, and must give the same result each time. */
  createInitialState: (dependencies: TestDependencies) => Promise<Input>;
  runOperation: (dependencies: TestDependencies, input: Input) => Promise<unknown>;
  /** The state that must change atomically. It defaults to every table. */
  readState?: (dependencies: TestDependencies) => Promise<unknown>;
  /** Every step after the fault fails too, as when the process is killed or the medium is gone. */
  isFaultPermanent?: boolean;
  /** What the next launch does. It runs after `runOperation`, without faults. */
  recover?: (dependencies: TestDependencies) => Promise<unknown>;
};

type FaultReport = {
  faultCount: number;
  /** One line for each fault that left a partial state, or the old state without a rejection. */
  violations: string[];
};

/** The rows of every table by table name, without `excludedTableNames`. */
export async function readTables({ database }: Pick<TestDependencies, 'database'>, excludedTableNames: string[] = []) {
  const tables = await database.selectRows<{ name: string }>(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  const rowsByTableName: Record<string, string[]> = {};
  for (const { name } of tables.filter((table) => !excludedTableNames.includes(table.name))) {
    const rows = await database.selectRows(`SELECT * FROM ${name}`);
    rowsByTableName[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return rowsByTableName;
}

/** Test dependencies that call `beforeStep` before each SQL statement and each change to a file. It fails one by throwing. */
async function createInterceptedDependencies(beforeStep: (description: string, error: Error) => void) {
  const connection = await openTestConnection();
  function interceptSql<Result>(run: (sql: string, parameters?: SqlParameters) => Promise<Result>) {
    return async (sql: string, parameters?: SqlParameters) => {
      // SQLite also rolls back the transaction of a process that was killed.
      if (sql !== 'ROLLBACK') {
        beforeStep(sql.replace(/\s+/g, ' ').slice(0, 120), new Error('disk I/O error'));
      }
      return run(sql, parameters);
    };
  }
  const database = createSerializedDatabase(async () => ({
    selectRows: interceptSql(connection.selectRows),
    execute: interceptSql(connection.execute),
    executeScript: interceptSql(connection.executeScript),
  }));
  const dependencies = await createTestDependencies({ database });
  const { writeFile } = dependencies.fileSystem;
  dependencies.fileSystem.writeFile = (uri, ...rest) => {
    beforeStep(`writeFile ${uri}`, new StorageFullError(uri));
    writeFile(uri, ...rest);
  };
  for (const methodName of STORAGE_METHOD_NAMES) {
    const method = dependencies.deviceStorage[methodName];
    dependencies.deviceStorage[methodName] = async (uri: string, ...rest: string[]) => {
      beforeStep(`${methodName} ${uri}`, new FileAccessError(uri));
      return method(uri, ...rest);
    };
  }
  return dependencies;
}

/** Runs the scenario with step `faultIndex` of `runOperation` failing. `null` injects no fault. */
async function runScenario<Input>(
  { createInitialState, runOperation, readState = readTables, isFaultPermanent, recover }: FaultScenario<Input>,
  faultIndex: number | null,
) {
  const steps: string[] = [];
  let isActing = false;
  const dependencies = await createInterceptedDependencies((description, error) => {
    if (!isActing) {
      return;
    }
    const stepIndex = steps.length;
    steps.push(description);
    if (faultIndex !== null && (isFaultPermanent ? stepIndex >= faultIndex : stepIndex === faultIndex)) {
      throw error;
    }
  });
  const input = await createInitialState(dependencies);
  const oldState = await readState(dependencies);
  isActing = true;
  const [outcome] = await Promise.allSettled([runOperation(dependencies, input)]);
  isActing = false;
  await recover?.(dependencies);
  return { steps, outcome, oldState, finalState: await readState(dependencies) };
}

/** Fails each SQL statement and each change to a fake file of `scenario.runOperation` in turn, and reports what state remained. */
export async function injectFaults<Input>(scenario: FaultScenario<Input>): Promise<FaultReport> {
  const baseline = await runScenario(scenario, null);
  if (baseline.outcome.status === 'rejected') {
    throw baseline.outcome.reason;
  }
  if (isDeepStrictEqual(baseline.oldState, baseline.finalState)) {
    throw new Error('scenario.runOperation changed nothing that scenario.readState returns');
  }
  const violations: string[] = [];
  for (const [faultIndex, step] of baseline.steps.entries()) {
    const { outcome, oldState, finalState } = await runScenario(scenario, faultIndex);
    if (isDeepStrictEqual(finalState, oldState)) {
      if (outcome.status === 'fulfilled') {
        violations.push(`unreported failure at faultIndex=${faultIndex}: ${step}`);
      }
    } else if (!isDeepStrictEqual(finalState, baseline.finalState)) {
      violations.push(`partial state at faultIndex=${faultIndex}: ${step}`);
    }
  }
  return { faultCount: baseline.steps.length, violations };
}
