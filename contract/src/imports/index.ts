export * from './columns';
export * from './kinds';
export * from './matching';
export * from './routes';
export * from './schemas';
