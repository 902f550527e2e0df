export * from './requisites';
export * from './routes';
export * from './schemas';
