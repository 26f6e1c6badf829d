import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { hashPassword } from '../auth/passwords';
import type { Database } from '../database/database';
import { password } from '../http/fields';
import { saveUser, USER_DEFAULTS, userSchema } from '../people/save-user';
import { createOrg, settingsSchema } from './settings';

export const foundingSchema = z.object({
  org: settingsSchema.shape.name,
  timezone: settingsSchema.shape.timezone,
  admin: userSchema.shape.username,
  password,
});

/** Makes the organisation and its first admin. */
export async function foundOrganisation(
  database: Database,
  founding: z.output<typeof foundingSchema>,
): Promise<void> {
  const passwordHash = await hashPassword(founding.password);
  await database.write(async (db) => {
    if (await db.selectFrom('org').select('id').executeTakeFirst()) {
      throw new Error('This database already holds an organisation. Nothing was changed.');
    }
    const org = await createOrg(db, { name: founding.org, timezone: founding.timezone });
    const admin = {
      id: randomUUID(),
      orgId: org.id,
      name: founding.admin,
      username: founding.admin,
      isAdmin: true,
    };
    await saveUser(db, { ...USER_DEFAULTS, ...admin }, { passwordHash });
  });
}
