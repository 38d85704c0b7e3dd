// Runs the gazetteer and the geocoder adapters on a folder of reference data, in place:
//   cities.tsv    columns place, lat, lon, city and perhaps timeZone
//   nominatim/*   recorded replies
//   photon/*      recorded replies
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { once } from 'node:events';
import { join } from 'node:path';
import { createMember, bootServer, places } from '@sdt/testkit';

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: npx tsx scripts/check-places.mjs FOLDER');
  process.exit(2);
}

function report(passed, text) {
  console.log(`${passed ? 'ok  ' : 'FAIL'} ${text}`);
  if (!passed) process.exitCode = 1;
}

async function checkCities(member) {
  const [, ...lines] = readFileSync(join(folder, 'cities.tsv'), 'utf8').split(/\r?\n/);
  for (const line of lines.filter(Boolean)) {
    const [place, lat, lon, name = '', timeZone] = line.split('\t');
    const body = { lat: Number(lat), lon: Number(lon) };
    const { city } = (await member.api.setLocation({ body }))._unsafeUnwrap();
    const passed = (city?.name ?? '') === name && (!timeZone || city?.timeZone === timeZone);
    report(passed, `${place}: ${city ? `${city.name}, ${city.timeZone}` : 'no city'}`);
  }
}

/** How many places a reply holds, or null if it is a page that search must call unavailable. */
function countIn(text) {
  if (text.trimStart().startsWith('<')) return null;
  const reply = JSON.parse(text);
  return reply.error ? 0 : ((reply.features ?? reply).length ?? 1);
}

let recorded = '';
const replay = createServer((_request, response) => response.end(recorded));
await once(replay.listen(0, '127.0.0.1'), 'listening');

for (const provider of ['nominatim', 'photon']) {
  const env = { [`${provider.toUpperCase()}_URL`]: `http://127.0.0.1:${replay.address().port}` };
  const server = await bootServer({ env });
  const member = await createMember(server);
  if (provider === 'nominatim') await checkCities(member);

  for (const file of readdirSync(join(folder, provider)).filter((name) => !name.endsWith('.md'))) {
    recorded = readFileSync(join(folder, provider, file), 'utf8');
    const count = countIn(recorded);
    const query = { ...places.lisbon, q: file, submit: true };
    const result = await member.api.searchVenues({ query });
    if (result.isErr()) {
      const { code, message } = result.error;
      report(count === null && code === 'unavailable', `${provider}/${file}: ${message}`);
      continue;
    }
    // Search merges results that are one place, so it may give fewer, but never none.
    const { items } = result.value;
    report(
      count === 0 ? items.length === 0 : items.length > 0 && items.length <= count,
      `${provider}/${file}: ${items.length} of ${count}`,
    );
    for (const { name, address, timeZone } of items) {
      console.log(`       ${name} | ${address} | ${timeZone}`);
    }
  }
  await server.close();
}
replay.close();
