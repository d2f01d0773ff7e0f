import { runExpo } from './expo';

// The JavaScript alone: it catches imports that only the web accepts.
await runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
  '--no-minify',
  '--source-maps',
  '--output-dir',
  'dist/phones',
]);
