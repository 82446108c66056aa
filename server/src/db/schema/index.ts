export * from './auth';
export * from './notifications';
export * from './rateLimits';
export * from './social';
export * from './synced';
export * from './users';
