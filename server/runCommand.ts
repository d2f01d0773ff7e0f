import { readSettings, type Settings } from './settings';

/** Runs an entry point with its settings. A failure ends the process with one plain message. */
export async function runCommand(failure: string, command: (settings: Settings) => Promise<void>) {
  try {
    await command(readSettings(process.env));
  } catch (error) {
    // A refused connection to a name with several addresses has a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(`${failure} ${message || code}`);
    process.exit(1);
  }
}
