import { writeBackup } from './features/backups/writeBackup';
import { runCommand } from './runCommand';

await runCommand('No backup was written.', async (settings) => {
  console.log(await writeBackup(settings, new Date()));
});
