import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import path from 'node:path';
import sirv from 'sirv';

const DEV_DIRECTORY = path.join(import.meta.dirname, '../../dev');

/** Builds and serves the browser preview, unless PREVIEW_URL names one that is running. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;

  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expoCliPath, 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });

  const server = createServer(
    sirv(path.join(DEV_DIRECTORY, 'dist'), { single: true, dotfiles: true }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
}
