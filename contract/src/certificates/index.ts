export * from './code';
export * from './kindNames';
export * from './routes';
export * from './schemas';
