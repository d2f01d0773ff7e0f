import { checkBundleSources } from './checkBundleSources';
import { runExpo } from './expo';

const OUTPUT = 'dist/phones';
const PLATFORMS = ['ios', 'android'];

// The JavaScript alone: it catches imports that only the web accepts.
await runExpo([
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--no-bytecode',
  '--no-minify',
  '--source-maps',
  '--output-dir',
  OUTPUT,
]);
await checkBundleSources(OUTPUT, PLATFORMS.length);
