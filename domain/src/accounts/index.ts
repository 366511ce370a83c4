export * from './administration';
export * from './identifiers';
export * from './passwords';
export * from './records';
export * from './recovery';
export * from './sessions';
export * from './verification';
