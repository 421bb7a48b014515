import { getDevices } from '../core/collections';
import { tryWrite } from '../core/conflicts';
import type { ServerContext } from '../core/context';

const TOKEN_FIELDS = ['push_token', 'voip_token'] as const;

/**
 * Keeps only the newest registration of each token. It reads the current documents, not the event,
 * so that a late event cannot delete a newer registration.
 */
export async function handleDeviceWritten(context: ServerContext, deviceId: string): Promise<void> {
  const device = (await getDevices(context).doc(deviceId).get()).data();
  for (const field of TOKEN_FIELDS) {
    if (device?.[field]) {
      const { docs } = await getDevices(context).where(field, '==', device[field]).get();
      const newestFirst = docs.toSorted(
        (first, second) => second.data().updated_at.toMillis() - first.data().updated_at.toMillis(),
      );
      await Promise.all(
        newestFirst
          .slice(1)
          .map(stale => tryWrite(stale.ref.delete({ lastUpdateTime: stale.updateTime }))),
      );
    }
  }
}
