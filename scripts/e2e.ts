import { installChromiumIfMissing } from './chromium';
import { run } from './run';
import { buildWebIfStale } from './web-build';

installChromiumIfMissing();
buildWebIfStale();
run('npx', ['playwright', 'test', ...process.argv.slice(2)]);
