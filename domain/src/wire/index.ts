export * from './errors';
export * from './pages';
export * from './scalars';
export * from './text';
