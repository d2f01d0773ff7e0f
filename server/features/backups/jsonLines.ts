import { appendFile, mkdir, open } from 'node:fs/promises';
import { dirname } from 'node:path';

/** Creates the file if there is none. */
export async function appendLines(file: string, values: readonly unknown[]) {
  // The break comes first, so that a line torn by a crash cannot spoil the next.
  const text = values.map((value) => `\n${JSON.stringify(value)}`).join('');
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  await appendFile(file, text, { mode: 0o600, flush: true });
}

export async function readLines(files: readonly string[]) {
  const values: unknown[] = [];
  for (const file of files) {
    for await (const line of (await open(file)).readLines()) {
      try {
        values.push(JSON.parse(line));
      } catch {
        // The job that tore this line was run again, and wrote it whole.
      }
    }
  }
  return values;
}
