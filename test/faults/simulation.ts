import { HOLD_MINUTES } from '@splitstep/shared/api/values';
import { sum } from '@splitstep/shared/utils/money';
import type { Check, CheckContext } from './checks/check';
import { FINAL_CHECKS, ROUND_CHECKS } from './checks/checks';
import { getProcessorLedger } from './checks/money';
import type { Environment } from './environment/environment';
import { injectFaults } from './faults';
import { performRandomOperation } from './players/operations';
import type { Player } from './players/player';
import { Random } from './random';
import type { Report } from './report';
import { createPlayers } from './scenario';

const MIN_FAULTS_PER_ROUND = 5;

interface Settings extends Pick<CheckContext, 'skipJobDelays'> {
  seed: number;
  roundCount: number;
}

/** Runs the rounds of operations and faults, then expires all holds and checks the final state. */
export async function runSimulation(
  environment: Environment,
  report: Report,
  { seed, roundCount, skipJobDelays }: Settings,
): Promise<void> {
  const { cluster, timeline } = environment;
  const [players] = await Promise.all([createPlayers(environment, seed), cluster.start()]);
  const context = { ...environment, players, skipJobDelays };
  const random = new Random(`${seed}:faults`);

  async function playRound(player: Player): Promise<void> {
    while (timeline.tryStartOperation()) await performRandomOperation(player, report);
  }

  async function runChecks(checks: Record<string, Check>): Promise<void> {
    for (const [name, check] of Object.entries(checks)) {
      report.recordCheck(name, await check(context));
    }
  }

  for (const player of players) player.grid.connect();
  // Also waits until every player has a grid to choose slots from.
  await runChecks(ROUND_CHECKS);

  for (let round = 1; round <= roundCount; round += 1) {
    console.log(`Round ${round} of ${roundCount}, ${players.length} players`);
    timeline.startRound();
    await Promise.all([...players.map(playRound), injectFaults(environment, random, report)]);
    await cluster.waitUntilReady();
    await runChecks(ROUND_CHECKS);
  }

  console.log('Waiting for holds to be released and jobs to complete');
  cluster.advanceClock({ minutes: HOLD_MINUTES });
  await runChecks(FINAL_CHECKS);
  for (const player of players) player.grid.disconnect();

  const minFaultCount = MIN_FAULTS_PER_ROUND * roundCount;
  report.recordCheck(
    `At least ${minFaultCount} faults take effect`,
    report.faults.total >= minFaultCount ? [] : [`Only ${report.faults.total} took effect`],
  );

  const { charged, refunded } = getProcessorLedger(context);
  console.log(`\nCard charges: ${charged.length} (${sum(charged)} cents)`);
  console.log(`Card refunds: ${refunded.length} (${sum(refunded)} cents)`);
}
