import { useMember } from '@/context/SessionContext';
import type { OperationId } from '@/services/api/OperationId';

/** Whether the server lets the signed-in member call an operation. */
export function useIsAllowed(operationId: OperationId): boolean {
  return useMember().allowedActions.includes(operationId);
}
