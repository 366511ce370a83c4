export * from './agenda';
export * from './records';
export * from './requests';
export * from './resolutions';
export * from './statuses';
export * from './visits';
