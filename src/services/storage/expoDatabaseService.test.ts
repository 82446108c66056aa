import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import { createExpoDatabaseService } from './expoDatabaseService';

jest.mock('expo-sqlite', () => ({
  importDatabaseFromAssetAsync: jest.fn(),
  openDatabaseAsync: jest.fn(),
}));
jest.mock('../../../assets/catalog.db', () => 1, { virtual: true });
jest.mock('../../../assets/catalog.json', () => ({ version: 'current' }), { virtual: true });

const importCatalog = jest.mocked(importDatabaseFromAssetAsync);

function createService({ installedVersion = 'current', isFilePresent = true }) {
  const statement = {
    executeForRawResultAsync: async () => ({
      getAllAsync: async () => (isFilePresent ? [[1]] : []),
    }),
    finalizeAsync: async () => undefined,
  };
  (openDatabaseAsync as jest.Mock).mockResolvedValue({
    prepareAsync: async () => statement,
    closeAsync: async () => undefined,
  });
  let version: string | null = installedVersion;
  return createExpoDatabaseService({
    getItem: () => version,
    setItem: (_key, value) => void (version = value),
    removeItem: () => void (version = null),
  });
}

beforeEach(() => importCatalog.mockReset());

describe('openCatalogDatabase', () => {
  it('keeps an installed catalog of the bundled version', async () => {
    await createService({}).openCatalogDatabase();

    expect(importCatalog).not.toHaveBeenCalled();
  });

  it('replaces the catalog of another version', async () => {
    await createService({ installedVersion: 'previous' }).openCatalogDatabase();

    expect(importCatalog).toHaveBeenCalledTimes(1);
  });

  it('installs the catalog again after the system has purged it', async () => {
    await createService({ isFilePresent: false }).openCatalogDatabase();

    expect(importCatalog).toHaveBeenCalledTimes(1);
  });

  it('repeats a copy that failed', async () => {
    const service = createService({ installedVersion: 'previous' });
    importCatalog.mockRejectedValueOnce(new Error('no space left on device'));
    await expect(service.openCatalogDatabase()).rejects.toThrow();

    await service.openCatalogDatabase();

    expect(importCatalog).toHaveBeenCalledTimes(2);
  });
});
