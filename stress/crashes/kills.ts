import type { TestStorage } from '@sdt/testkit';
import type { Run, Scenario } from '../scenario';
import { dice } from '../support/dice';
import { ownPostgres, ownServer, ownStorage } from '../support/rig';
import { startTraffic } from './traffic';

async function killRepeatedly(run: Run, storage: TestStorage): Promise<string> {
  const goal = run.size({ quick: 2, long: 100 });
  const { below } = dice(run.seed);
  let current = ownServer(run, storage);
  const traffic = startTraffic(run, {
    server: () => current,
    excused: /"network"|fetch failed|terminated/,
  });

  let kills = 0;
  for (; kills < goal && run.hasTime(kills); kills++) {
    const server = await current;
    await traffic.flow(1 + below(60));
    // Background work is set going, so that it is cut short too.
    server.drain().catch(() => undefined);
    await traffic.flow(1 + below(20));
    current = server.kill().then(() => ownServer(run, storage));
  }
  return `${kills} SIGKILLs; ${await traffic.audit()}`;
}

export const killEmbedded: Scenario = async (run) =>
  killRepeatedly(run, await ownStorage(run, null));

export const killOnPostgres: Scenario = async (run) =>
  killRepeatedly(run, await ownStorage(run, (await ownPostgres(run)).url));
