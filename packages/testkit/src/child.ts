import { setStaff, startServer } from '@sdt/server';
import { TestClock } from './clock';

export interface ChildCommand {
  id: number;
  travelTo?: number;
  makeStaff?: string;
}

// The process that `spawnServer` starts. Its clock is moved over IPC, never over HTTP.
const clock = new TestClock(Number(process.env.TEST_CLOCK_OFFSET));
const move = process.env.TEST_CLOCK_MOVE === 'freeze' ? 'freeze' : 'set';
const server = await startServer({ env: process.env, clock });

process.on('message', async ({ id, travelTo, makeStaff }: ChildCommand) => {
  if (travelTo !== undefined) clock[move](travelTo);
  if (makeStaff) await setStaff(server.context, { id: makeStaff }, true);
  await server.drain();
  process.send?.({ id });
});
process.on('disconnect', () => void server.close().then(() => process.exit()));
process.send?.({ url: server.url });
