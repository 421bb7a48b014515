import { getUsers } from '../../core/collections';
import type { Handler } from '../../core/handler';

export const acknowledgeWarning: Handler<'acknowledgeWarning'> = async (context, caller) => {
  await getUsers(context).doc(caller.id).update({ warning: null });
};
