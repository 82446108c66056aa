export * from './rounds';
export * from './season';
