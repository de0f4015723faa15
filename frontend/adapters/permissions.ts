import type { PermissionResponse } from 'expo';
import type { PermissionState } from '../src/shared/adapters';

export function toPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
