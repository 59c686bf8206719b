import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

/** Starts Expo on the dev app's entry point, with no calls to Expo's servers. The two processes end together. */
export async function startBundler(port: number, apiPort: number) {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--dev-client', '--port', String(port)],
    {
      cwd: 'dev/app',
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_PUBLIC_API_PORT: String(apiPort),
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  expo.on('exit', (code) => process.exit(code ?? 0));
  for (const event of ['exit', 'SIGINT', 'SIGTERM']) process.on(event, () => expo.kill());

  while (!(await fetch(`http://localhost:${port}/status`).catch(() => undefined))) await sleep(200);
}
