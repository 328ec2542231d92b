import type { Todo } from '@haler/contract/todos';
import type { FastifyInstance } from 'fastify';
import type { Scope } from './access/scope';
import type { DemoWorld } from './demo';
import type { Listener } from './events';
import type { Handler } from './http/handler';
import type { Job } from './jobs/job';
import type { Platform } from './platform';
import type { Environment } from './settings';

/** Listed in `cli/commands.ts`. */
export interface Command {
  /** Throw an OperatorError to fail. */
  run(context: {
    platform: Platform;
    args: string[];
    /** Where the operator ran it, which may not be where the server runs. */
    cwd: string;
    print: (line: string) => void;
  }): Promise<void>;
}

export type Stop = () => Promise<void> | void;

/** What one area plugs into the server. */
export interface Area {
  handlers?: Handler[];
  /** Routes that are not JSON calls of the contract: pages, webhooks, other protocols. */
  pages?: (app: FastifyInstance, platform: Platform) => void | Promise<void>;
  jobs?: Job<never>[];
  listeners?: Listener[];
  /** Runs at each load of the Overview, so it must be a few indexed queries. */
  todos?: (scope: Scope) => Promise<Todo[]>;
  /** For `haler verify`: a line for each stored figure that does not follow from its sources. */
  verify?: (scope: Scope) => Promise<string[]>;
  /** Readers made by `defineSettings`; a bad value stops the start. */
  settings?: ((env: Environment) => unknown)[];
  /** Long-lived connections, opened once the server listens. */
  start?: (platform: Platform) => Stop | Promise<Stop>;
  /** Made-up books for the demo; lower orders run first. */
  demo?: { order: number; seed: (world: DemoWorld) => Promise<void> };
}
