import { useMutation } from '@tanstack/react-query';

import {
  createInvite,
  listUnsentInvites,
  resendInvite,
  revokeInvite,
  sendUnsentInvites,
} from '@/api/endpoints/invites';
import type { Invite, NewInvite, UnsentInvite } from '@/api/types';

import type { Mutation, ScreenQuery } from './types';
import { invalidateAccount } from './use-account';
import { useScreenQuery } from './use-screen-query';

export function useCreateInvite(): Mutation<NewInvite, Invite> {
  return useMutation({ mutationFn: createInvite, onSuccess: invalidateAccount });
}

export function useResendInvite(): Mutation<string, Invite> {
  return useMutation({ mutationFn: resendInvite });
}

export function useUnsentInvites(): ScreenQuery<UnsentInvite[]> {
  return useScreenQuery({ queryKey: ['unsent-invites'], queryFn: listUnsentInvites });
}

/** Resolves to the number of invites sent. */
export function useSendUnsentInvites(): Mutation<string[], number> {
  return useMutation({ mutationFn: sendUnsentInvites });
}

export function useRevokeInvite(): Mutation<string> {
  return useMutation({ mutationFn: revokeInvite });
}
