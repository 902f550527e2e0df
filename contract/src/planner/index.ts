export * from './choices';
export * from './ranking';
export * from './routes';
export * from './schemas';
export * from './suggestions';
export * from './timetables';
