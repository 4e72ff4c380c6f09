import { exchangeRecords } from '../../apps/mobile/src/sync/exchange';
import { Replica } from '../../apps/mobile/src/sync/replica';
import { WriteQueue } from '../../apps/mobile/src/sync/write-queue';

class Dropped extends Error {}

/** The app's own store and sync, on a disk that can fill, a clock that is off and a bad network. */
export class SimulatedPhone {
  disk = new Map();
  diskFull = false;

  constructor(lifter, clock) {
    Object.assign(this, { lifter, clock });
    this.restart();
  }

  /** Kills the app: whatever had not reached the disk is gone. */
  restart() {
    const disk = (this.disk = new Map(this.disk));
    const store = {
      write: async (entries) => {
        if (this.diskFull) throw new Error('The disk is full.');
        for (const [key, value] of entries) disk.set(key, value);
      },
      remove: async (keys) => keys.forEach((key) => disk.delete(key)),
    };
    const writes = (this.writes = new WriteQueue(store, () => {}));
    this.replica = new Replica(
      disk,
      (key, value) => writes.put(key, value),
      () => {},
      this.clock,
    );
  }

  /** `onPushed` runs when the server has a batch and the phone does not yet know. */
  async sync({ drop, onPushed } = {}) {
    const dropIf = (stage) => {
      if (stage === drop) throw new Dropped();
    };
    const server = {
      push: async (records) => {
        dropIf('push');
        const answer = await this.lifter.ok('PUT', '/records', { records });
        onPushed?.(records, answer);
        dropIf('reply');
        return answer;
      },
      pull: async (cursor) => {
        dropIf('pull');
        return this.lifter.ok('GET', `/records?cursor=${cursor}`);
      },
    };
    await exchangeRecords(this.replica, server).catch((error) => {
      if (!(error instanceof Dropped)) throw error;
    });
  }
}
