import '@/constants/i18n';

import { deleteAllRows, loadSqlJs } from './sql-database';

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (algorithm, text) =>
      createHash(algorithm.replace('-', '')).update(text).digest('hex'),
  };
});

// Records every store, so that each test starts from the initial state.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const stores = [];
  const createStore = (initializer) => {
    const store = zustand.create(initializer);
    stores.push(store);
    return store;
  };
  return {
    ...zustand,
    create: (initializer) => (initializer ? createStore(initializer) : createStore),
    resetAllStores: () => stores.forEach((store) => store.setState(store.getInitialState(), true)),
  };
});

beforeAll(loadSqlJs);

beforeEach(() => {
  jest.requireMock('zustand').resetAllStores();
  deleteAllRows();
});
