import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { checkBundleSources } from './checkBundleSources';
import { runExpo } from './expo';
import { writeServiceWorker } from './writeServiceWorker';

const OUTPUT = 'dist/web';
const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function precompress(file: string) {
  const bytes = await readFile(file);
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${file}.${extension}`, await compress(bytes));
  }
}

await runExpo(
  ['export', '--platform', 'web', '--source-maps', '--output-dir', OUTPUT],
  TREE_SHAKING,
);
await checkBundleSources(OUTPUT, 1);

const files = await readdir(OUTPUT, { recursive: true });
await Promise.all(
  files
    .filter((file) => /\.(js|css|ttf)$/.test(file))
    .map((file) => precompress(join(OUTPUT, file))),
);

await writeServiceWorker(OUTPUT);
