export * from './records';
export * from './slots';
