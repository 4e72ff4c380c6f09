import { Inject, Injectable } from '@nestjs/common';
import pg from 'pg';
import { sessionRefused } from '../http/api-error';
import { drizzleOn, SYSTEM_DATABASE, type SystemDatabase } from './database';
import { LIFTER_ROLE, USER_ID_SETTING } from './row-security';

/** An open transaction in which PostgreSQL shows one lifter's rows and no others. */
export interface ReadScope {
  userId: string;
  tx: ReturnType<typeof drizzleOn<pg.PoolClient>>;
}

/** Also holds the lifter's lock, so their writes happen one after another. */
export interface WriteScope extends ReadScope {
  locked: true;
}

/** Keep the work short: it holds a connection. Never open one transaction inside another. */
@Injectable()
export class UserDatabase {
  private readonly lastWrites = new Map<string, Promise<unknown>>();

  constructor(@Inject(SYSTEM_DATABASE) private readonly db: SystemDatabase) {}

  read<Result>(userId: string, work: (scope: ReadScope) => PromiseLike<Result>): Promise<Result> {
    return this.transaction(userId, 'read only', work);
  }

  /** Throws a 401 once the account's deletion has begun, so nothing in flight puts data back. */
  write<Result>(userId: string, work: (scope: WriteScope) => PromiseLike<Result>): Promise<Result> {
    return this.inTurn(userId, async (scope) => {
      const { rowCount } = await scope.tx.$client.query(
        'select from users where id = $1 and deleting_since is null for no key update',
        [userId],
      );
      if (!rowCount) throw sessionRefused();
      return work({ ...scope, locked: true });
    });
  }

  /** For a slow change to rows that exist already, which must not hold up the lifter's writes. */
  update<Result>(userId: string, work: (scope: ReadScope) => PromiseLike<Result>): Promise<Result> {
    return this.transaction(userId, 'read write', work);
  }

  // Waiting here and not at the lock keeps one lifter's burst from holding every connection.
  private inTurn<Result>(userId: string, work: (scope: ReadScope) => Promise<Result>) {
    const begin = () => this.transaction(userId, 'read write', work);
    const write = this.lastWrites.get(userId)?.then(begin, begin) ?? begin();
    this.lastWrites.set(userId, write);
    return write.finally(() => {
      if (this.lastWrites.get(userId) === write) this.lastWrites.delete(userId);
    });
  }

  private async transaction<Result>(
    userId: string,
    mode: 'read only' | 'read write',
    work: (scope: ReadScope) => PromiseLike<Result>,
  ): Promise<Result> {
    const client = await this.db.$client.connect();
    let broken = false;
    try {
      await client.query(
        `begin ${mode}; set local role ${LIFTER_ROLE};
         set local ${USER_ID_SETTING} = ${pg.escapeLiteral(userId)}`,
      );
      const result = await work({ userId, tx: drizzleOn(client) });
      // After a failed query whose error was caught, PostgreSQL answers a commit by rolling back.
      const { command } = await client.query('commit');
      if (command !== 'COMMIT') throw new Error('The transaction was rolled back.');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }
}
