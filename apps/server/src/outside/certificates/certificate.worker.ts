import { serveWorker } from '../../platform/workers/serve-worker';
import { certificateTasks } from './open';

serveWorker(certificateTasks);
