import { useMutation } from '@tanstack/react-query';

import { createInvite, resendInvite, revokeInvite } from '@/api/endpoints/invites';
import type { Invite, NewInvite } from '@/api/types';

import type { Mutation } from './types';
import { invalidateAccount } from './use-account';

export function useCreateInvite(): Mutation<NewInvite, Invite> {
  return useMutation({ mutationFn: createInvite, onSuccess: invalidateAccount });
}

export function useResendInvite(): Mutation<string, Invite> {
  return useMutation({ mutationFn: resendInvite });
}

export function useRevokeInvite(): Mutation<string> {
  return useMutation({ mutationFn: revokeInvite });
}
