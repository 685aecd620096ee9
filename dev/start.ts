import concurrently from 'concurrently';
import { networkInterfaces } from 'node:os';

import { TEST_LOGINS } from './test-logins';

const API_PORT = Number(process.env.DEV_PORT ?? 8080);
const PHONE_PORT = API_PORT + 1;
const PREVIEW_PORT = API_PORT + 2;

const VIRTUAL_INTERFACE_NAME = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|tun|utun|tailscale)/i;

function findLanAddress(): string | undefined {
  return Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const lanHost = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress() ?? 'localhost';
const localApiUrl = `http://localhost:${API_PORT}`;
const lanApiUrl = `http://${lanHost}:${API_PORT}`;

// Metro needs no Expo account or service, and has no terminal of its own here.
const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

console.log(`
Browser preview  http://localhost:${PREVIEW_PORT}
Phones (Metro)   http://${lanHost}:${PHONE_PORT}
API              ${localApiUrl} (phones: ${lanApiUrl})

Test logins. Each sign-in code appears in the api log below and at ${localApiUrl}/dev/sms.`);
for (const { phone, description } of Object.values(TEST_LOGINS)) {
  console.log(`  ${phone}  ${description}`);
}
console.log('\nCompiling the server. The first start takes about two minutes.\n');

const { result } = concurrently(
  [
    { name: 'api', command: `go -C server run ./dev -listen-address :${API_PORT} {@}` },
    {
      name: 'phones',
      command: `expo start --dev-client --port ${PHONE_PORT}`,
      env: {
        ...expoEnvironment,
        EXPO_PUBLIC_API_URL: lanApiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
      },
    },
    {
      name: 'preview',
      command: `expo start dev/preview --port ${PREVIEW_PORT}`,
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: localApiUrl },
    },
  ],
  {
    additionalArguments: process.argv.slice(2),
    killOthersOn: ['failure', 'success'],
    prefixColors: ['green', 'blue', 'magenta'],
  },
);

// concurrently has already printed which command failed.
result.catch(() => {
  process.exitCode = 1;
});
