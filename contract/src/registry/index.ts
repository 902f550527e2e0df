export * from './campusTime';
export * from './routes';
export * from './schemas';
