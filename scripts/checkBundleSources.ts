import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';

const sourceMap = z.object({ sources: z.array(z.string()) });

const ENTRY = '/index.ts';
const NOT_THE_PRODUCT = /^\/(dev|test|bench)\//;
const MAP_ADDRESS = /^\/\/# sourceMappingURL=.*\n?/m;

/**
 * Fails if a bundle exported to `folder` holds a stand-in. It learns that from their source maps,
 * which it then removes, so that none is served.
 */
export async function checkBundleSources(folder: string, platformCount: number) {
  const files = await readdir(folder, { recursive: true });
  const sources: string[] = [];
  for (const file of files.filter((name) => name.endsWith('.js.map'))) {
    const map = join(folder, file);
    const bundle = map.slice(0, -'.map'.length);
    sources.push(...sourceMap.parse(JSON.parse(await readFile(map, 'utf8'))).sources);
    await rm(map);
    await writeFile(bundle, (await readFile(bundle, 'utf8')).replace(MAP_ADDRESS, ''));
  }

  const strays = new Set(sources.filter((source) => NOT_THE_PRODUCT.test(source)));
  if (strays.size > 0) throw new Error(`${folder} holds ${[...strays].join(', ')}`);
  // Were the bundler to write its paths another way, nothing above could ever fail.
  if (sources.filter((source) => source === ENTRY).length !== platformCount)
    throw new Error(`The source maps in ${folder} do not name ${ENTRY} once for each platform`);
}
