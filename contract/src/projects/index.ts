export * from './flow';
export * from './money';
export * from './routes';
export * from './schemas';
