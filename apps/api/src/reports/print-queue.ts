import pLimit, { type LimitFunction } from 'p-limit';
import { ApiError } from '../http/api-error';

export const PRINT_LIMITS = { atOnce: 2, perLifter: 5, inAll: 30 } as const;

/** Bounds the reports being made. A lifter's own go one by one, so they never fill every place. */
export class PrintQueue {
  private readonly running = pLimit(PRINT_LIMITS.atOnce);
  private readonly lanes = new Map<string, { inTurn: LimitFunction; length: number }>();
  private length = 0;

  async run<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
    const lane = this.lanes.get(userId) ?? { inTurn: pLimit(1), length: 0 };
    if (lane.length >= PRINT_LIMITS.perLifter) {
      const message = `${lane.length} of your reports are being made. Try again when they are done.`;
      throw new ApiError(429, 'too-many-pending', message);
    }
    if (this.length >= PRINT_LIMITS.inAll) {
      throw new ApiError(503, 'busy', 'The server is making many reports. Try again in a minute.');
    }

    this.lanes.set(userId, lane);
    lane.length += 1;
    this.length += 1;
    try {
      return await lane.inTurn(() => this.running(work));
    } finally {
      this.length -= 1;
      lane.length -= 1;
      if (!lane.length) this.lanes.delete(userId);
    }
  }
}
