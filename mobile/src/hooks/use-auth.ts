import { useMutation, useQuery } from '@tanstack/react-query';

import {
  acceptInvite,
  previewInvite,
  registerSchool,
  requestPasswordReset,
  resetPassword,
  signIn,
} from '@/api/endpoints/auth';
import type {
  AccessToken,
  Credentials,
  InviteAcceptance,
  InvitePreview,
  PasswordReset,
  Registration,
} from '@/api/types';
import { useDeviceServices } from '@/device/environment';
import { endSession, startSession } from '@/session/session';

import type { Mutation, ScreenQuery } from './types';

function useSessionStart<Variables>(requestToken: (variables: Variables) => Promise<AccessToken>): Mutation<Variables> {
  const deviceServices = useDeviceServices();
  return useMutation({
    mutationFn: async (variables) => startSession(deviceServices, (await requestToken(variables)).token),
    meta: { skipsInvalidation: true },
  });
}

export function useSignIn(): Mutation<Credentials> {
  return useSessionStart(signIn);
}

export function useRegisterSchool(): Mutation<Registration> {
  return useSessionStart(registerSchool);
}

export function useAcceptInvite(): Mutation<InviteAcceptance> {
  return useSessionStart(acceptInvite);
}

export function useResetPassword(): Mutation<PasswordReset> {
  return useSessionStart(resetPassword);
}

export function useRequestPasswordReset(): Mutation<string> {
  return useMutation({ mutationFn: requestPasswordReset });
}

/** Stays subscribed while the privacy notice covers the screen, as losing the data would unmount the form. */
export function useInvitePreview(inviteToken: string): ScreenQuery<InvitePreview> {
  const { data, error, refetch } = useQuery({
    queryKey: ['invite-preview', inviteToken],
    queryFn: () => previewInvite(inviteToken),
    staleTime: 'static',
    gcTime: 0,
    meta: { isSensitive: true },
  });
  return { data, error, refetch };
}

export function useSignOut(): () => void {
  const deviceServices = useDeviceServices();
  return () => void endSession(deviceServices);
}
