// A thread of papers.worker.ts, not a process of its own.
import { serveNetwork } from '@haler/formats/networks';

await serveNetwork();
