import * as fc from 'fast-check';
import { scenarioArbitrary } from './actions';
import { runScenario } from './runScenario';
import { PROTOCOLS } from './simulation/startSimulation';

// Time is simulated, so a seed gives the same result on any machine. For a longer run:
// PROPERTY_RUN_COUNT=2500 PROPERTY_SEED=7 npx jest unreliableNetwork
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 200);
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 1_000;

test.each(PROTOCOLS)(
  'random taps and faults keep the live-screen rules and every row over the %s API',
  async (protocol) => {
    const property = fc.asyncProperty(scenarioArbitrary, (scenario) =>
      runScenario(protocol, scenario),
    );
    const options = { numRuns: RUN_COUNT, seed: SEED, includeErrorInReport: true };
    await fc.assert(property, options);
  },
  TIMEOUT_MS,
);
