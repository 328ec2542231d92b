import { run, shared } from '../shared';

export default () => run('node', shared('checks/dialogues.mjs'));
