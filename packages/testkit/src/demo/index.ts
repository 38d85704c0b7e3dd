import { existsSync } from 'node:fs';
import { serve, setStaff, startServer } from '@sdt/server';
import { TestClock } from '../clock';
import { SAMPLE_PASSWORD } from '../members';
import { demo } from './feature';
import { emailOf, gather, liveThroughPast } from './stage';

async function makeHistory(DATA_DIR: string): Promise<void> {
  const clock = new TestClock();
  const env = { DATA_DIR, PORT: '0', RATE_LIMITS: 'off', LOG_LEVEL: 'error' };
  const server = await startServer({ env, clock });
  await liveThroughPast({
    url: server.url,
    now: () => clock.now(),
    travelTo(instant) {
      clock.set(instant);
      return server.drain();
    },
  }).finally(server.close);
}

/** Takes no database, sign-in, mail or push setting, so samples never mix with real members. */
export async function runDemo(given: NodeJS.ProcessEnv): Promise<void> {
  const { PORT, HOST, PUBLIC_URL, LOG_LEVEL, PHOTON_URL, NOMINATIM_URL, CONTACT_EMAIL } = given;
  const DATA_DIR = `${(given.DATA_DIR || 'data').replace(/[\\/]+$/, '')}-demo`;
  if (!existsSync(DATA_DIR)) {
    console.log('Making sample members…');
    await makeHistory(DATA_DIR);
  }

  const env = { PORT, HOST, PUBLIC_URL, LOG_LEVEL, PHOTON_URL, NOMINATIM_URL, CONTACT_EMAIL };
  const { url, context } = await serve({
    env: { ...env, DATA_DIR, RATE_LIMITS: 'off' },
    extraFeatures: [demo],
  });
  const [curator] = await gather({ url, now: () => new Date() }, 1);
  await setStaff(context, { id: curator?.id }, true);

  console.log(`This is the demo: sample tables appear around whichever place you look at.
Create an account, or sign in as a sample member, who may also use the console:
  E-mail    ${emailOf('ana')}
  Password  ${SAMPLE_PASSWORD}
To start afresh, delete ${context.settings.dataDir}
`);
}
