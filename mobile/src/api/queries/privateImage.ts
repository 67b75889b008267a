import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../ApiContext';
import { queryKeys } from '../queryKeys';

function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onloadend = () => {
      if (typeof reader.result === 'string') resolve(reader.result);
      else reject(new Error(`Cannot read image: size=${blob.size}`, { cause: reader.error }));
    };
    reader.readAsDataURL(blob);
  });
}

/**
 * Loads a `slipUrl` or `photoUrl` with the bearer token, as a data URI. An image component could
 * not refresh the token, and its disk cache would outlive the sign-in.
 */
export function usePrivateImageQuery(path: string | null): UseQueryResult<string> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.privateImage(path),
    queryFn: path
      ? async ({ signal }) => readAsDataUri(await api.downloadPhoto(path, { signal }))
      : skipToken,
    staleTime: Infinity,
  });
}
