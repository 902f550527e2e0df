export * from './outlook';
export * from './routes';
export * from './schemas';
