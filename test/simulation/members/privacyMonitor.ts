import type { TestMember } from '../../support/factories';
import type { Results } from '../results';

const PRIVATE_VALUE_PATTERN = /Private \d+ Realname|\d{4}-\d{2}-\d{2}/g;

export function getRealName(memberIndex: number) {
  return `Private ${memberIndex} Realname`;
}

/** Searches the raw bytes that devices receive, so it does not depend on any field's name. */
export class PrivacyMonitor {
  private readonly ownerIdsByValue = new Map<string, string>();
  private readonly results: Results;

  constructor(results: Results) {
    this.results = results;
  }

  registerAccount({ id, real_name, birthdate }: TestMember) {
    this.ownerIdsByValue.set(real_name, id).set(birthdate, id);
  }

  /** A member's own values count as cases, which shows that the search can find them. */
  inspectPayload(recipientId: string, payload: string) {
    this.results.countEvent('payload searched for private values');
    for (const [value] of payload.matchAll(PRIVATE_VALUE_PATTERN)) {
      const ownerId = this.ownerIdsByValue.get(value);
      if (ownerId !== undefined) {
        this.results.recordCheck(
          'privacy',
          `"${value}" received by ${recipientId}`,
          ownerId === recipientId,
          `the value belongs to ${ownerId}`,
        );
      }
    }
  }
}
