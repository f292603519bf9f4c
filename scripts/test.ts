import { run } from './run';

for (const script of ['lint', 'typecheck', 'test:unit', 'test:e2e']) run('npm', ['run', script]);

// The phone bundles catch imports that only a browser accepts. Hermes' compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
run('npx', [
  'expo',
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  'dist/phones',
  ...bytecode,
]);
