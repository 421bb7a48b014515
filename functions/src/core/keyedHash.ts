import { createHmac } from 'node:crypto';
import type { ServerContext } from './context';

/** `purpose` separates the hashes of one value, so that collections cannot be joined on them. */
export function computeKeyedHash(
  { hashSecret }: Pick<ServerContext, 'hashSecret'>,
  purpose: string,
  value: string,
): string {
  return createHmac('sha256', hashSecret).update(`${purpose}:${value}`).digest('hex');
}
