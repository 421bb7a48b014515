import { createHash } from 'node:crypto';
import { FieldPath, type DocumentReference, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { SharedByMembers } from '../../../domain/documents/conversation';
import { OperationError } from '../../../domain/errors';
import { foldText } from '../../../domain/text';
import { getCollection, getMatchRequests, getUsers } from '../core/collections';
import { retryOnConflict, tryWrite } from '../core/conflicts';
import type { ServerContext } from '../core/context';
import type { Handler } from '../core/handler';

interface NameReservation {
  user_id: string;
}

const COLLECTIONS_WITH_MEMBER_NAMES = ['conversations', 'friendships'];

/** The id is a hash because a name can contain characters that document ids cannot. */
export function getNameReservationRef(
  context: Pick<ServerContext, 'db'>,
  displayName: string,
): DocumentReference<NameReservation> {
  const reservationId = createHash('sha256').update(foldText(displayName)).digest('hex');
  return getCollection<NameReservation>(context, 'display_names').doc(reservationId);
}

async function updateMemberName(
  snapshot: DocumentSnapshot<SharedByMembers>,
  userId: string,
  displayName: string,
): Promise<void> {
  const storedName = snapshot.data()?.member_names[userId];
  if (storedName === undefined || storedName === displayName) {
    return;
  }
  // The precondition stops a rename from restoring a name that account deletion has removed.
  const write = snapshot.ref.update(new FieldPath('member_names', userId), displayName, {
    lastUpdateTime: snapshot.updateTime,
  });
  if (!(await tryWrite(write))) {
    await updateMemberName(await snapshot.ref.get(), userId, displayName);
  }
}

async function propagateDisplayName(
  context: ServerContext,
  userId: string,
  displayName: string,
): Promise<void> {
  // The matcher copies the name from the request. The write fails harmlessly if there is none.
  await tryWrite(getMatchRequests(context).doc(userId).update({ display_name: displayName }));
  for (const path of COLLECTIONS_WITH_MEMBER_NAMES) {
    const { docs } = await getCollection<SharedByMembers>(context, path)
      .where('member_ids', 'array-contains', userId)
      .get();
    await Promise.all(docs.map(snapshot => updateMemberName(snapshot, userId, displayName)));
  }
}

export const checkDisplayName: Handler<'checkDisplayName'> = async (context, caller, input) => {
  const reservation = (await getNameReservationRef(context, input.display_name).get()).data();
  return { available: !reservation || reservation.user_id === caller.id };
};

export const savePublicDetails: Handler<'savePublicDetails'> = async (context, caller, details) => {
  const userRef = getUsers(context).doc(caller.id);
  const reservationRef = getNameReservationRef(context, details.display_name);

  await retryOnConflict(async () => {
    const [userSnapshot, reservationSnapshot] = await Promise.all([
      userRef.get(),
      reservationRef.get(),
    ]);
    const user = userSnapshot.data();
    const reservation = reservationSnapshot.data();
    if (!user || user.status === 'deleted') {
      throw new OperationError('unauthenticated');
    }
    if (reservation && reservation.user_id !== caller.id) {
      throw new OperationError('display_name_taken', { field: 'display_name' });
    }

    const batch = context.db.batch();
    const nextStep = user.onboarding_step === 'public_details' ? 'topics' : user.onboarding_step;
    batch.update(
      userRef,
      { ...details, onboarding_step: nextStep },
      { lastUpdateTime: userSnapshot.updateTime },
    );
    if (!reservation) {
      batch.create(reservationRef, { user_id: caller.id });
      if (user.display_name !== '') {
        batch.delete(getNameReservationRef(context, user.display_name));
      }
    }
    await batch.commit();
  });

  // Also runs for an unchanged name, so that a retry completes an interrupted rename.
  if (caller.user.onboarding_step === 'complete') {
    await propagateDisplayName(context, caller.id, details.display_name);
  }
};
