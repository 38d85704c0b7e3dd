import { rm } from 'node:fs/promises';
import { createStorage, type TestStorage } from '@sdt/testkit';
import { figure, type Run, type Scenario } from '../scenario';
import { startRelay } from '../support/relay';
import { ownPostgres, ownServer, ownStorage } from '../support/rig';
import { startTraffic } from './traffic';

/** Two servers that are never restarted, and may answer nothing worse than 503. */
async function trafficOnReplicas(run: Run, storage: TestStorage) {
  const start = () => ownServer(run, storage, { env: { LOG_LEVEL: 'silent' } });
  const [even, odd] = await Promise.all([start(), start()]);
  return startTraffic(run, {
    server: (writer) => (writer % 2 ? odd : even),
    excused: /"status":503|"code":503/,
  });
}

async function millisecondsFor(work: Promise<unknown>): Promise<number> {
  const started = performance.now();
  await work;
  return performance.now() - started;
}

/** Crashes and clean stops take turns. */
export const restart: Scenario = async (run) => {
  const restarts = run.size({ quick: 1, long: 20 });
  const postgres = await ownPostgres(run);
  const traffic = await trafficOnReplicas(run, await ownStorage(run, postgres.url));

  let slowest = 0;
  for (let round = 0; round < restarts; round++) {
    await traffic.flow(70);
    await Promise.all([traffic.refusal(/503/), postgres.stop(round % 2 ? 'fast' : 'immediate')]);
    await postgres.start();
    slowest = Math.max(slowest, await millisecondsFor(traffic.flow(1)));
  }
  return `${restarts} restarts, writing again within ${figure(slowest)} ms of each; ${await traffic.audit()}`;
};

/** The primary dies, its address moves to the standby, and only then is that promoted. */
export const failover: Scenario = async (run) => {
  const writes = run.size({ quick: 70, long: 2000 });
  const primary = await ownPostgres(run, { settings: { synchronous_standby_names: '*' } });
  const standby = await ownPostgres(run, {
    standbyOf: primary,
    settings: { synchronous_standby_names: '' },
  });
  const address = await startRelay(run);
  address.forwardTo(primary.url);
  const storage = await createStorage(address.insteadOf(primary.url));
  run.defer(() => rm(storage.env.DATA_DIR, { recursive: true }));
  const traffic = await trafficOnReplicas(run, storage);

  await traffic.flow(writes);
  await primary.stop('immediate');
  address.forwardTo(standby.url);
  await traffic.refusal(/503/);
  await standby.promote();
  const delay = await millisecondsFor(traffic.flow(1));
  await traffic.flow(writes);
  return `writing again ${figure(delay)} ms after the promotion; ${await traffic.audit()}`;
};
