export * from './flow';
export * from './hours';
export * from './routes';
export * from './schemas';
