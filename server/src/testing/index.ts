export * from './boards';
export * from './http';
export * from './people';
export * from './server';
export * from './socket';
