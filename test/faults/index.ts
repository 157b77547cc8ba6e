import { randomInt } from 'node:crypto';
import { Command, InvalidArgumentError } from 'commander';
import { startEnvironment } from './environment/environment';
import { Report } from './report';
import { runSimulation } from './simulation';

const FULL_RUN = { roundCount: 10, skipJobDelays: false, timeoutMinutes: 20 };
const SHORT_RUN = { roundCount: 1, skipJobDelays: true, timeoutMinutes: 5 };
const SHORT_RUN_SEED = 1;

function parseSeed(text: string): number {
  if (!/^\d{1,15}$/.test(text)) throw new InvalidArgumentError('Expected 1 to 15 digits.');
  return Number(text);
}

function rejectOnSignalOrTimeout(timeoutMinutes: number): Promise<never> {
  return new Promise((_resolve, reject) => {
    const interrupt = (signal: string) => reject(new Error(`Interrupted by ${signal}`));
    process.on('SIGINT', interrupt).on('SIGTERM', interrupt);
    setTimeout(reject, timeoutMinutes * 60_000, new Error(`Timed out after ${timeoutMinutes} min`));
  });
}

const options = new Command('npm run test:faults --')
  .description('Runs simulated players against two server processes while injecting faults.')
  .option('--short', `run one round instead of ${FULL_RUN.roundCount}, with a fixed seed`)
  .option('--seed <number>', "repeat a run's fault schedule and random choices", parseSeed)
  .parse()
  .opts<{ short?: true; seed?: number }>();
const { timeoutMinutes, ...settings } = options.short ? SHORT_RUN : FULL_RUN;
const seed = options.seed ?? (options.short ? SHORT_RUN_SEED : randomInt(1_000_000));
console.log(`Seed ${seed}`);

const report = new Report();
const aborted = rejectOnSignalOrTimeout(timeoutMinutes);
const startup = startEnvironment();
try {
  await Promise.race([
    startup.then((environment) => runSimulation(environment, report, { ...settings, seed })),
    aborted,
  ]);
} catch (error) {
  console.error(error);
  report.recordCheck('The run completes', [String(error)]);
}

const environment = await startup;
await environment.stop();
report.recordCheck('No server crashes or fails unexpectedly', environment.cluster.errors);
report.print();
// After an abort, players are still retrying and would keep the process alive.
process.exit(report.failedCount === 0 ? 0 : 1);
