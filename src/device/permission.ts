import type { PermissionResponse } from 'expo';

export interface Permission {
  get(): Promise<Pick<PermissionResponse, 'granted'>>;
  /** Shows the system prompt, unless the system no longer allows one. */
  request(): Promise<Pick<PermissionResponse, 'granted'>>;
}
