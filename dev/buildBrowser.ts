import { availableParallelism } from 'node:os';

import { runExpo } from './expo';

// Metro's default leaves one core free, which doubles the build time on two cores.
const workerCount = String(availableParallelism());

runExpo(['export', '--platform', 'web', '--max-workers', workerCount, ...process.argv.slice(2)]);
