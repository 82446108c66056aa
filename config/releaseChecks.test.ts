import { describe, expect, it } from 'vitest';

import { assertReleaseReady } from './releaseChecks';

const release = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://api.example.com' };

describe('assertReleaseReady', () => {
  it('accepts a release with an https server and the complete catalog', () => {
    expect(() => assertReleaseReady(release, { isComplete: true })).not.toThrow();
  });

  it.each([undefined, '', 'http://api.example.com', 'https://api.example.com/'])(
    'refuses a release with EXPO_PUBLIC_API_URL %s',
    (apiUrl) => {
      const environment = { ...release, EXPO_PUBLIC_API_URL: apiUrl };

      expect(() => assertReleaseReady(environment, { isComplete: true })).toThrow(
        'EXPO_PUBLIC_API_URL',
      );
    },
  );

  it.each([null, { isComplete: false }])('refuses a release with the catalog %j', (catalog) => {
    expect(() => assertReleaseReady(release, catalog)).toThrow('isComplete');
  });

  it('treats an EAS profile other than development as a release', () => {
    expect(() => assertReleaseReady({ EAS_BUILD_PROFILE: 'preview' }, null)).toThrow(
      'release build',
    );
  });

  it('accepts the sample catalog with ALLOW_INCOMPLETE_CATALOG', () => {
    const environment = { ...release, ALLOW_INCOMPLETE_CATALOG: '1' };

    expect(() => assertReleaseReady(environment, { isComplete: false })).not.toThrow();
  });

  it('requires nothing of a development build', () => {
    expect(() => assertReleaseReady({ EAS_BUILD_PROFILE: 'development' }, null)).not.toThrow();
  });
});
