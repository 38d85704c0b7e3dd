import './lib/settings.mjs';
import { networkInterfaces } from 'node:os';
import { build } from './lib/build.mjs';
import { fail } from './lib/steps.mjs';
import { apiPort, launch, launchMetro, metroPort } from './lib/together.mjs';

function localAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Home networks use 192.168. The other ranges are as often Docker's or a VPN's.
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0];
}

const address = process.env.LAN_ADDRESS || localAddress();
if (!address) fail('This machine is on no network. Join the phone’s Wi-Fi, or set LAN_ADDRESS.');

await build();
const { renderUnicodeCompact } = await import('uqr');
const web = `http://${address}:${apiPort}`;
const expoGo = `exp://${address}:${metroPort}`;
console.log(`
${renderUnicodeCompact(expoGo, { border: 2 })}

On a phone on this Wi-Fi, scan the code to open ${expoGo} in Expo Go,
or open ${web} in its browser. Anyone on this network can reach the server.
If ${address} is not this machine's address there, set LAN_ADDRESS.
`);
launch(['apps/server/dist/cli.js', 'serve'], { env: { HOST: '0.0.0.0', PUBLIC_URL: web } });
launchMetro({ REACT_NATIVE_PACKAGER_HOSTNAME: address });
