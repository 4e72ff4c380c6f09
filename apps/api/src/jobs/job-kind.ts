export interface JobKind<Data extends object> {
  name: string;
  /** A job that has run this long is taken to hang, and tried again. */
  expireInSeconds: number;
  /** How many more tries follow a throw, a shutdown or a dead worker. */
  retryLimit: number;
  /** Seconds before the next try. */
  retryDelay?: number;
  /** Never set: it carries the type of the job's data. */
  data?: Data;
}

export interface JobContext {
  /** Aborts when the worker shuts down. Throw, and another worker takes the job at once. */
  signal: AbortSignal;
  /** Counts this try too. */
  tries: number;
  /** Lets the next job start, once all that is left of this one is waiting. */
  makeWay(): Promise<void>;
}

export type JobHandler<Data> = (data: Data, context: JobContext) => Promise<void>;

const kinds: JobKind<object>[] = [];

/** Declares a queue, at the top level of a module. Each process creates them all as it starts. */
export function defineJob<Data extends object = object>(kind: JobKind<Data>): JobKind<Data> {
  kinds.push(kind);
  return kind;
}

export const definedJobs = (): readonly JobKind<object>[] => kinds;
