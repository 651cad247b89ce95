// The operator's list of moderators.

import { Refusal, type Language } from '@spanlight/shared';
import { codeRequestSchema } from '@spanlight/shared/moderation';
import type { Db } from '../../db/database';

function tidyAddress(email: string): string {
  const { data } = codeRequestSchema.safeParse({ email });
  if (data) return data.email;
  throw new Refusal('invalid_request', `"${email}" is not an e-mail address.`);
}

export async function addModerator(
  db: Db,
  email: string,
  language: Language
): Promise<void> {
  await db
    .insertInto('moderators')
    .values({ email: tidyAddress(email), language })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ language }))
    .execute();
}

/** Their sessions end at once. */
export async function removeModerator(db: Db, email: string): Promise<void> {
  await db
    .deleteFrom('moderators')
    .where('email', '=', tidyAddress(email))
    .returning('email')
    .executeTakeFirstOrThrow(
      () => new Refusal('not_found', `${email} is not a moderator.`)
    );
}

export async function listModerators(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('moderators')
    .select('email')
    .orderBy('email')
    .execute();
  return rows.map(({ email }) => email);
}
