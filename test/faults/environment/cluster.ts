import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import type { DurationLikeObject } from 'luxon';
import type { ControlledClock } from '../../standIns/clock';

export const SERVER_COUNT = 2;

// A database fault during startup ends the process, so one failed start is not an error.
const MAX_START_ATTEMPTS = 5;
const POLL_MS = 20;

export interface ServerSettings {
  databaseUrl: string;
  jwtSecret: string;
  servicesUrl: string;
  smtpUrl: string;
}

interface Server {
  child: ChildProcess;
  /** Set while the server accepts requests. */
  url?: string;
  startupError?: Error;
}

/** The `application_name` of a server's pooled database connections. */
export const getApplicationName = (serverIndex: number) => `splitstep-faults-${serverIndex}`;

function isUnexpectedError(logLine: string): boolean {
  const isFailure = /"(request|sweep) failed"/.test(logLine);
  return isFailure && !logLine.includes('"type":"DatabaseOutage"');
}

/** Supervises the server child processes: any that exits is restarted, until `stop`. */
export function createCluster(clock: ControlledClock, settings: ServerSettings) {
  const servers: Server[] = [];
  const errors: string[] = [];
  let isStopped = false;

  // The callback absorbs the error of a send to a process that has just exited.
  const sendTime = ({ child }: Server) => child.send(clock.now(), () => undefined);

  function spawnServer(index: number, attempt = 1): void {
    const child = fork(new URL('serverProcess.ts', import.meta.url), {
      execArgv: ['--import', 'tsx'],
      env: {
        ...process.env,
        PGAPPNAME: getApplicationName(index),
        SERVER_SETTINGS: JSON.stringify({ ...settings, now: clock.now() }),
      },
      silent: true,
      // In its own process group, so that Ctrl-C reaches only the supervisor.
      detached: true,
    });
    const server: Server = { child };
    servers[index] = server;
    const stderr = text(child.stderr!);

    createInterface(child.stdout!).on('line', (line) => {
      if (isUnexpectedError(line)) errors.push(line);
    });
    child.once('message', (url: string) => {
      server.url = url;
      sendTime(server);
    });
    child.once('exit', async (code, signal) => {
      const hasCrashed = server.url !== undefined;
      server.url = undefined;
      const description = `Server ${index} exited with ${signal ?? code}: ${await stderr}`;
      if (isStopped) return;
      if (hasCrashed) errors.push(description);
      if (hasCrashed || child.killed) spawnServer(index);
      else if (attempt < MAX_START_ATTEMPTS) spawnServer(index, attempt + 1);
      else server.startupError = new Error(description);
    });
  }

  async function waitForServer(index: number): Promise<Server> {
    for (;;) {
      const server = servers[index]!;
      if (server.startupError) throw server.startupError;
      if (server.url) return server;
      await delay(POLL_MS);
    }
  }

  async function killProcess(server: Server): Promise<void> {
    server.url = undefined;
    if (server.child.kill('SIGKILL')) await once(server.child, 'exit');
  }

  const waitUntilReady = () => Promise.all(servers.map((_, index) => waitForServer(index)));

  return {
    /** Crashes, and logged failures that no injected fault explains. */
    errors,
    waitUntilReady,
    start() {
      for (let index = 0; index < SERVER_COUNT; index += 1) spawnServer(index);
      return waitUntilReady();
    },
    /** Chooses as a load balancer would. Undefined while every server is down. */
    pickUrl(): string | undefined {
      const urls = servers.flatMap(({ url }) => url ?? []);
      return urls[Math.floor(Math.random() * urls.length)];
    },
    advanceClock(duration: DurationLikeObject): void {
      clock.advance(duration);
      servers.filter(({ url }) => url).forEach(sendTime);
    },
    killServer: async (index: number) => killProcess(await waitForServer(index)),
    async stop(): Promise<void> {
      isStopped = true;
      await Promise.all(servers.map(killProcess));
    },
  };
}
