export * from './meetings';
export * from './routes';
export * from './shortName';
export * from './weekLayout';
