import { parseArgs } from 'node:util';
import { simulate } from './simulate';
import { SteppedServer } from './SteppedServer';

const { values: options } = parseArgs({
  options: {
    from: { type: 'string', default: '1' },
    seeds: { type: 'string', default: '1000' },
    steps: { type: 'string' },
    /** Prints all that happened in a seed that fails. */
    trace: { type: 'boolean', default: false },
  },
});
const [from, seeds] = [Number(options.from), Number(options.seeds)];

const server = await SteppedServer.start();
const tally = { passed: 0, applied: 0, refused: 0 };
try {
  for (let seed = from; seed < from + seeds; seed++) {
    try {
      const { witness } = await simulate(server, seed, options.steps && Number(options.steps));
      for (const { result } of witness.verdicts.values()) tally[result.status]++;
      if (++tally.passed % 100 === 0) console.log(`${tally.passed} passed`);
    } catch (error) {
      if (options.trace) console.log(error.trace.join('\n'));
      console.log(`Seed ${seed} failed. ${options.trace ? error.stack : error.message}`);
      process.exitCode = 1;
    }
  }
} finally {
  await server.stop();
}
console.log(
  `${tally.passed} of ${seeds} seeds passed in ${Math.round(process.uptime())} s,`,
  `with ${tally.applied} changes applied and ${tally.refused} refused`,
);
