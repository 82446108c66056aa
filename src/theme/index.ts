export type { ColorName } from './colors';
export * from './createThemedStyles';
export * from './identityColors';
export * from './metrics';
export * from './themes';
export * from './typography';
