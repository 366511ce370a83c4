export * from './records';
export * from './slots';
export * from './wording';
