export type PermissionName = 'microphone' | 'contacts' | 'notifications';

/**
 * - undetermined: a request can show the system prompt.
 * - limited: the user shared only some contacts.
 * - denied: the user refused.
 */
export type PermissionStatus = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if it can. Never resolves to "undetermined". */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
