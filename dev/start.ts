import concurrently from 'concurrently';
import { lanNetworkSync } from 'lan-network';

import { DEMO_EMAILS, DEMO_PASSWORD } from './demoLogins';
import { getPorts } from './ports';

const ports = getPorts(Number(process.env.PORT ?? 8080));
const lanAddress = lanNetworkSync().address;
// The app uses none of Expo's hosted services.
const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

console.log(`
Parwell is starting. Ctrl-C stops everything.

  Browser preview  http://localhost:${ports.preview}
  Phone (Expo Go)  exp://${lanAddress}:${ports.metro}
  API              http://localhost:${ports.server}

  Test logins      ${Object.values(DEMO_EMAILS).join(', ')}
  Password         ${DEMO_PASSWORD}
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server', env: { PORT: ports.server } },
    {
      name: 'preview',
      command: `expo start dev/preview --port ${ports.preview}`,
      env: expoEnvironment,
    },
    {
      name: 'phone',
      command: `expo start --port ${ports.metro}`,
      env: {
        ...expoEnvironment,
        API_BASE_URL: process.env.API_BASE_URL ?? `http://${lanAddress}:${ports.server}`,
      },
      // Expo prints its QR code only when it is attached to the terminal.
      raw: true,
    },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

result.catch(() => {
  process.exitCode = 1;
});
