import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  AuthResult,
  LoginInput,
  PasswordResetConfirmInput,
  PasswordResetStartInput,
  PhoneStartInput,
  PhoneVerifyInput,
  SocialProvider,
} from '@wantaem/domain';
import { usePlatform } from '../../platform';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { useApi, useSession } from '../ApiContext';
import type { ApiError } from '../apiError';

export type AuthMutation<Input> = UseMutationResult<void, ApiError, Input>;
export type EmailAuthMode = 'login' | 'register';

function addLanguage(input: object) {
  return { ...input, language: usePreferencesStore.getState().language };
}

function useSignInRequest(path: string): (input: object) => Promise<void> {
  const api = useApi();
  const { startSession } = useSession();
  return async (input) => startSession(await api.post<AuthResult>(path, addLanguage(input)));
}

function useSignInMutation<Input extends object>(path: string): AuthMutation<Input> {
  const signIn = useSignInRequest(path);
  return useMutation({ mutationFn: (input) => signIn(input) });
}

export function useSendSignInCodeMutation(): AuthMutation<PhoneStartInput> {
  const api = useApi();
  return useMutation({ mutationFn: (input) => api.post('/auth/phone/start', addLanguage(input)) });
}

export function usePhoneSignInMutation(): AuthMutation<PhoneVerifyInput> {
  return useSignInMutation('/auth/phone/verify');
}

export function useEmailAuthMutation(mode: EmailAuthMode): AuthMutation<LoginInput> {
  return useSignInMutation(`/auth/${mode}`);
}

export function useSocialSignInMutation(): AuthMutation<SocialProvider> {
  const { socialSignIn } = usePlatform();
  const signIn = useSignInRequest('/auth/social');
  return useMutation({
    mutationFn: async (provider) => {
      const identity = await socialSignIn.signIn(provider);
      if (identity) await signIn(identity);
    },
  });
}

export function useSendResetCodeMutation(): AuthMutation<PasswordResetStartInput> {
  const api = useApi();
  return useMutation({ mutationFn: (input) => api.post('/auth/password-reset/start', input) });
}

export function useResetPasswordMutation(): AuthMutation<PasswordResetConfirmInput> {
  return useSignInMutation('/auth/password-reset/confirm');
}
