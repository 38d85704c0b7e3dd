export * from './geo';
export * from './languages';
export * from './limits';
export * from './reputation';
export * from './seat-status';
export * from './table-life';
export * from './text';
export * from './time';
