export * from './auth';
export * from './groups';
export * from './leagues';
export * from './notifications';
export * from './rateLimits';
export * from './social';
export * from './synced';
export * from './users';
