import { resolve } from 'node:path';
import { restoreBackup } from './features/backups/restoreBackup';
import { realServices } from './realServices';
import { runCommand } from './runCommand';

await runCommand('The backup was not restored.', async (settings) => {
  const [, , given] = process.argv;
  if (!given) throw new Error('Name it: npm run restore -- FILE');
  // npm runs scripts in the project's root, wherever it was called.
  const file = resolve(process.env.INIT_CWD ?? '', given);
  for (const remark of await restoreBackup(realServices(settings), file)) console.log(remark);
  console.log(`Restored ${file}. Everyone must sign in again.`);
});
