// The production entry as a process of its own, with its log in a file.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Environment } from '../../packages/server/src/config/settings';

const LISTENING = /"port":(\d+),"metricsPort":(\d+)/;

export interface ServerProcess {
  port: number;
  url: string;
  /** Such as `spanlight_queue_depth{queue="pushes"}`. Zero if never counted. */
  metric(series: string): Promise<number>;
  /** Returns the exit code, which is null if the signal ended it. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

export async function startServerProcess(
  nodeArguments: string[],
  settings: Environment
): Promise<ServerProcess> {
  const folder = await mkdtemp(join(tmpdir(), 'spanlight-'));
  const logPath = join(folder, 'server.log');
  const log = await open(logPath, 'a');
  const child = spawn(process.execPath, nodeArguments, {
    // Away from any .env file, which could name real services.
    cwd: import.meta.dirname,
    env: {
      PGUSER: process.env.PGUSER,
      PGPASSWORD: process.env.PGPASSWORD,
      HOST: '127.0.0.1',
      PORT: '0',
      METRICS_PORT: '0',
      ...settings,
    },
    stdio: ['ignore', log.fd, log.fd],
  });
  const exited = once(child, 'exit');
  await log.close();

  let ports: string[] | null = null;
  while (!ports) {
    await sleep(50);
    const text = await readFile(logPath, 'utf8');
    if (child.exitCode !== null) throw new Error(`The server quit:\n${text}`);
    ports = LISTENING.exec(text);
  }
  const [, port, metricsPort] = ports;

  return {
    port: Number(port),
    url: `http://127.0.0.1:${port}`,
    async metric(series) {
      const reply = await fetch(`http://127.0.0.1:${metricsPort}`);
      const lines = (await reply.text()).split('\n');
      const line = lines.find(text => text.startsWith(`${series} `));
      return Number(line?.slice(series.length) ?? 0);
    },
    async stop(signal) {
      child.kill(signal);
      await exited;
      await rm(folder, { recursive: true, force: true });
      return child.exitCode;
    },
  };
}
