import { useMutation } from '@tanstack/react-query';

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
import { useSensitiveQuery } from './use-screen-query';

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

export function useInvitePreview(inviteToken: string): ScreenQuery<InvitePreview> {
  return useSensitiveQuery(['invite-preview', inviteToken], () => previewInvite(inviteToken));
}

export function useSignOut(): () => void {
  const deviceServices = useDeviceServices();
  return () => void endSession(deviceServices);
}
