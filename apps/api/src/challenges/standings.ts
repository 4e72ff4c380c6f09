import {
  challengesOn,
  type Challenge,
  type Leaderboard,
  type ListedChallenge,
} from '@midfoot/shared';
import { Inject, Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { UserDatabase, type ReadScope } from '../database/user-database';
import { challengeTallies as tallies } from './tables';

type Standing = Omit<Leaderboard, 'entries'>;

async function standingIn({ tx }: ReadScope, { id }: Challenge): Promise<Standing> {
  const { rows } = await tx.execute<Standing>(sql`
    select coalesce(sum(${tallies.members}), 0)::int as members, challenge_rank(${id}) as "myRank"
    from ${tallies} where ${tallies.challengeId} = ${id}`);
  return rows[0] ?? { members: 0, myRank: null };
}

@Injectable()
export class Standings {
  constructor(@Inject(UserDatabase) private readonly database: UserDatabase) {}

  list(userId: string, today: string): Promise<ListedChallenge[]> {
    return this.database.read(userId, async (scope) => {
      const listed = [];
      for (const challenge of challengesOn(today)) {
        const standing = await standingIn(scope, challenge);
        listed.push({ ...challenge, ...standing, joined: standing.myRank !== null });
      }
      return listed;
    });
  }

  leaderboard(userId: string, challenge: Challenge): Promise<Leaderboard> {
    return this.database.read(userId, async (scope) => {
      const { rows: entries } = await scope.tx.execute<Leaderboard['entries'][number]>(
        sql`select display_name as "displayName", value from challenge_leaders(${challenge.id})`,
      );
      return { entries, ...(await standingIn(scope, challenge)) };
    });
  }
}
