export * from './deviceTokens';
export * from './records';
