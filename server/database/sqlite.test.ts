import { sql } from 'kysely';

import { createSite } from '../testing/harness';
import { unflushed } from './dialects';

const [NORMAL, FULL] = [1, 2];

it('skips the flush only for a marked statement outside a transaction', async () => {
  const database = await (await createSite()).connect();
  const query = (on) => on.selectFrom(sql`pragma_synchronous`.as('level')).select('synchronous');
  const plain = async (on) => (await query(on).executeTakeFirst()).synchronous;
  const marked = async (on) =>
    (await query(on).modifyEnd(unflushed).executeTakeFirst()).synchronous;

  expect([await marked(database), await plain(database)]).toEqual([NORMAL, FULL]);
  await marked(database);
  expect(await database.transaction().execute(marked)).toBe(FULL);
});
