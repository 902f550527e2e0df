export * from './routes';
export * from './scores';
