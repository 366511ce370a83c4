export * from './identifiers';
export * from './passwords';
export * from './records';
export * from './sessions';
