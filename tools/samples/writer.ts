import type { DemoWorld } from '../../apps/server/src/platform';
import type { TestServer } from '../../apps/server/src/testing';

/** The default export of each module in `writers`. */
export type SampleWriter = (context: {
  world: DemoWorld;
  server: TestServer;
  save: (name: string, content: string | Uint8Array) => void;
}) => Promise<void> | void;
