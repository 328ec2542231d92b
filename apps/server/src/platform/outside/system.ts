import type { RequestInit, Response as FetchResponse } from 'undici';
import type { Clock } from '../clock';

export type OutsideResponse = FetchResponse;

/** A client's way to its system: the real one, or the stand-in when STAND_INS is on. */
export interface Endpoint {
  url: string;
  /** `path` is appended to `url`. It gives up after 10 s unless told, and follows no redirect. */
  fetch(path: string, init?: RequestInit & { timeoutMs?: number }): Promise<OutsideResponse>;
}

/** A small server that speaks the system's real protocol. Its other members steer it in tests. */
export interface StandIn {
  respond(request: Request): Response | Promise<Response>;
}

export interface OutsideSystem<Double extends StandIn = StandIn> {
  name: string;
  /** The variable by which an operator changes the address. */
  setting: string;
  /** Null for a system that only exists once the operator names it. */
  defaultUrl: string | null;
  standIn(context: { clock: Clock }): Double | Promise<Double>;
}

export const defineOutside = <Double extends StandIn>(system: OutsideSystem<Double>) => system;
