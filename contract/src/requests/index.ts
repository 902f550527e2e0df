export * from './answers';
export * from './flow';
export * from './routes';
export * from './schemas';
