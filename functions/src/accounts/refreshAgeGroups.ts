import { getAgeGroup } from '../../../domain/age';
import { getUsers } from '../core/collections';
import { tryWrite } from '../core/conflicts';
import type { ServerContext } from '../core/context';

const PAGE_SIZE = 200;

/** Relabels teens who have turned 18, oldest first, until a page contains one who has not. */
export async function refreshAgeGroups(context: ServerContext): Promise<void> {
  const oldestTeensQuery = getUsers(context)
    .where('age_group', '==', 'teen')
    .orderBy('birthdate')
    .limit(PAGE_SIZE);
  let updatedCount: number;
  do {
    const { docs } = await oldestTeensQuery.get();
    const newAdults = docs.filter(
      snapshot => getAgeGroup(snapshot.data().birthdate, context.clock.now()) === 'adult',
    );
    await Promise.all(
      newAdults.map(snapshot => tryWrite(snapshot.ref.update({ age_group: 'adult' }))),
    );
    updatedCount = newAdults.length;
  } while (updatedCount === PAGE_SIZE);
}
