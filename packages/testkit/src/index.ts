export * from './clock';
export * from './database';
export * from './members';
export * from './places';
export * from './results';
export * from './server';
export * from './spawn';
export * from './tables';
