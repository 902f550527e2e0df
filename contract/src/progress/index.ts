export * from './courseLinks';
export * from './routes';
export * from './schemas';
