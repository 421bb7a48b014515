import type { IceSettings } from '../../../domain/operations/calls';

export interface IceProvider {
  /** `requiresRelay` is true for a call with a teen, so that neither peer learns an IP address. */
  createIceSettings(request: {
    callId: string;
    requiresRelay: boolean;
    nowMs: number;
  }): IceSettings;
}
