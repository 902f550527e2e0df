export * from './campusTime';
export * from './routes';
export * from './schemas';
export * from './termInProgress';
