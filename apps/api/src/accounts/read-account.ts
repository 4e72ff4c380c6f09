import { eq } from 'drizzle-orm';
import type { ReadScope } from '../database/user-database';
import { sessionRefused } from '../http/api-error';
import { users } from './tables';

export type Account = typeof users.$inferSelect;

export async function readAccount({ userId, tx }: ReadScope): Promise<Account> {
  const [account] = await tx.select().from(users).where(eq(users.id, userId));
  if (!account) throw sessionRefused();
  return account;
}
