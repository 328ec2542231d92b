import { serveWorker } from '../../../platform/workers/serve-worker';
import { translationTasks } from './engine';

serveWorker(translationTasks);
