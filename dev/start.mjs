// Starts the server's dev entry, then Expo. Expo owns the terminal, so its keys and QR code work.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const children = [];

function stopChildren() {
  for (const child of children) child.kill();
}

function startChild(args, options) {
  const child = spawn(process.execPath, args, options);
  children.push(child);
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
  return child;
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

const server = startChild(['dev/index.js'], {
  cwd: path.join(import.meta.dirname, '../server'),
  stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
});

server.once('message', ({ port }) => {
  startChild([expoCliPath, 'start', ...process.argv.slice(2)], {
    cwd: import.meta.dirname,
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_PORT: port },
  });
});
