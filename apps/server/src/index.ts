export { serve } from './cli/serve';
export type { Clock } from './clock';
export type { Context } from './context';
export type { Feature } from './feature';
export { setStaff } from './operations/staff';
export { reportToOperator } from './operator-error';
export { startServer, type RunningServer, type ServerOptions } from './server';
