import { parseArgs } from 'node:util';
import { z } from 'zod';
import { SetupError } from '../../dev/launcher/prerequisites';
import { runScript } from '../../dev/launcher/runScript';
import { startEmulators } from '../../dev/launcher/startEmulators';
import { runSimulation } from './runSimulation';

const USAGE =
  'Usage: npm run simulate -- [--seed INTEGER] [--members COUNT] [--actions COUNT] [--use-running-emulators]';

const optionsSchema = z.object({
  seed: z.coerce.number().int(),
  members: z.coerce.number().int().min(2),
  actions: z.coerce.number().int().min(1),
  'use-running-emulators': z.boolean(),
});

function parseCommandLine() {
  try {
    const { values } = parseArgs({
      options: {
        seed: { type: 'string', default: '1' },
        members: { type: 'string', default: '50' },
        actions: { type: 'string', default: '5000' },
        'use-running-emulators': { type: 'boolean', default: false },
      },
    });
    return optionsSchema.parse(values);
  } catch {
    throw new SetupError(USAGE);
  }
}

runScript(async () => {
  const options = parseCommandLine();
  if (!options['use-running-emulators']) {
    await startEmulators();
  }
  // As in a release build, the store runs without Redux Toolkit's development checks.
  Object.assign(process.env, { NODE_ENV: 'production' });
  const results = await runSimulation({
    seed: options.seed,
    memberCount: options.members,
    actionCount: options.actions,
  });
  console.log(results.formatReport());
  return results.hasBreaches() ? 1 : 0;
});
