import { serveWorker } from '../../platform/workers/serve-worker';
import { certificateTasks } from './certificate';

serveWorker(certificateTasks);
