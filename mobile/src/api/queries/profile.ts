import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  DeleteAccountInput,
  PhoneStartInput,
  PhoneVerifyInput,
  UpdateProfileInput,
  User,
} from '@wantaem/domain';
import { useSessionStore } from '../../stores/sessionStore';
import { useApi } from '../ApiContext';
import type { ApiError } from '../apiError';
import { queryKeys } from '../queryKeys';

type ProfileMutation<Input = void> = UseMutationResult<User, ApiError, Input>;

export function useProfileQuery(): UseQueryResult<User> {
  const api = useApi();
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  return useQuery({
    queryKey: queryKeys.profile,
    queryFn: ({ signal }) => api.get<User>('/me', { signal }),
    enabled: isSignedIn,
  });
}

function useProfileMutation<Input = void>(
  mutationFn: (input: Input) => Promise<User>,
): ProfileMutation<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    // Serialised, so that an older response never replaces a newer profile.
    scope: { id: 'profile' },
    mutationFn,
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.profile });
      queryClient.setQueryData(queryKeys.profile, user);
    },
  });
}

export function useUpdateProfileMutation(): ProfileMutation<UpdateProfileInput> {
  const api = useApi();
  return useProfileMutation((input) => api.patch('/me', input, { isIdempotent: true }));
}

export function useSendVerificationCodeMutation(): UseMutationResult<
  void,
  ApiError,
  PhoneStartInput
> {
  const api = useApi();
  return useMutation({ mutationFn: (input) => api.post('/me/phone/start', input) });
}

export function useVerifyPhoneMutation(): ProfileMutation<PhoneVerifyInput> {
  const api = useApi();
  return useProfileMutation((input) => api.post('/me/phone/verify', input));
}

export function useDeleteAccountMutation(): UseMutationResult<void, ApiError, DeleteAccountInput> {
  const api = useApi();
  return useMutation({ mutationFn: (input) => api.delete('/me', input) });
}

export function useWithdrawDeletionMutation(): ProfileMutation {
  const api = useApi();
  return useProfileMutation(() => api.post('/me/deletion/withdraw', {}, { isIdempotent: true }));
}
