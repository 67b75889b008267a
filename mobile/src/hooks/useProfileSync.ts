import { useEffect } from 'react';
import { useProfileQuery, useUpdateProfileMutation } from '../api/queries/profile';
import { useIsOffline } from '../stores/connectionStore';
import { usePreferencesStore } from '../stores/preferencesStore';

/** Saves the device's language and `pushId`, which the server needs to send notifications. */
export function useProfileSync(pushId: string | null | undefined): void {
  const language = usePreferencesStore((state) => state.language);
  const isOffline = useIsOffline();
  const { data: user } = useProfileQuery();
  const { mutate: updateProfile } = useUpdateProfileMutation();
  const isOutdated =
    user !== undefined &&
    (user.language !== language || (pushId !== undefined && user.pushId !== pushId));

  useEffect(() => {
    if (isOutdated && !isOffline) updateProfile({ language, pushId });
  }, [isOutdated, isOffline, language, pushId, updateProfile]);
}
