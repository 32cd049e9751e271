import { getRoutes } from '@/backend/sync/get-routes';
import { syncPull } from '@/backend/sync/sync-pull';
import { syncPush } from '@/backend/sync/sync-push';
import { createMemoryKeyValueStorage } from '@/dev/key-value-storage.fake';

const HANDLERS = { syncPush, syncPull, getRoutes };

export class SimulatedFault extends Error {}

/** Fresh instances of the app's modules, as in a new process. */
function loadAppModules() {
  let modules;
  jest.isolateModules(() => {
    modules = {
      ...jest.requireActual('@/lib/services/services'),
      ...jest.requireActual('@/lib/storage/route-storage'),
      ...jest.requireActual('@/lib/stores/record-store'),
      ...jest.requireActual('@/lib/stores/sync'),
    };
  });
  return modules;
}

/** The helper module holds one database, so each phone loads its own instance of it. */
async function createDatabase() {
  let sqlDatabase;
  jest.isolateModules(() => {
    sqlDatabase = jest.requireActual('@/tests/support/sql-database');
  });
  await sqlDatabase.loadSqlJs();
  return sqlDatabase.sqlJsDatabase;
}

/**
 * The app's real stores and storage, calling the real handlers in this process. `phone.faults`
 * injects failures, and `phone.launch` starts a new process on the same storage.
 */
export async function createSimulatedPhone(dependencies, userId, clockOffsetMs = 0) {
  const storage = createMemoryKeyValueStorage();
  const database = await createDatabase();
  const phone = { faults: {}, app: null, launch };

  async function call(contract, input) {
    const parsedInput = contract.input.parse(JSON.parse(JSON.stringify(input)));
    const output = await HANDLERS[contract.name](dependencies, userId, parsedInput);
    if (phone.faults.lostResponse === contract.name) throw new SimulatedFault('Response lost.');
    return contract.output.parse(output);
  }

  // A kill can interrupt a write of several keys, since iOS does not make it atomic.
  async function multiSet(entries) {
    for (const entry of entries) {
      if (phone.faults.writeCountUntilKill-- === 0) throw new SimulatedFault('Process killed.');
      await storage.multiSet([entry]);
    }
  }

  async function launch() {
    phone.faults = {};
    phone.app = loadAppModules();
    phone.app.setServices({
      clock: { getNowMs: () => dependencies.getNowMs() + clockOffsetMs },
      database,
      functions: { call },
      keyValueStorage: { ...storage, multiSet },
    });
    await phone.app.openRecords(userId);
  }

  await launch();
  return phone;
}
