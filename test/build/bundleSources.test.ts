import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { checkBundleSources } from '../../scripts/checkBundleSources';

async function exportOf(...sources) {
  const folder = await mkdtemp(join(tmpdir(), 'keyturn-bundle-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'app.js'), 'run();\n//# sourceMappingURL=app.js.map\n');
  await writeFile(join(folder, 'app.js.map'), JSON.stringify({ sources }));
  return folder;
}

test('a bundle of the product alone passes, and loses its source map', async () => {
  const folder = await exportOf('/index.ts', '/node_modules/library/test/helper.js');
  await checkBundleSources(folder, 1);
  expect(await readdir(folder)).toEqual(['app.js']);
  expect(await readFile(join(folder, 'app.js'), 'utf8')).toBe('run();\n');
});

test.each(['/dev/localPushChannel.ts', '/test/standIns/MemoryServer.ts'])(
  'a bundle that holds %s fails',
  async (source) => {
    await expect(checkBundleSources(await exportOf('/index.ts', source), 1)).rejects.toThrow(
      source,
    );
  },
);

test('a map whose paths cannot be judged fails', async () => {
  await expect(checkBundleSources(await exportOf('../index.ts'), 1)).rejects.toThrow('do not name');
});
