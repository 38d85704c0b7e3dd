export type { Clock } from './clock';
export type { Context } from './context';
export { startServer, type RunningServer } from './server';
export { setStaff } from './operations/staff';
