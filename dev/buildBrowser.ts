import { runExpo } from './expo';

runExpo(['export', '--platform', 'web']);
