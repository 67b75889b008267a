import { useEffect, useRef } from 'react';
import { useProfileQuery, useUpdateProfileMutation } from '../api/queries/profile';
import { useIsOffline } from '../stores/connectionStore';
import { usePreferencesStore } from '../stores/preferencesStore';

/** Saves the device's language and `pushId`, which the server needs to send notifications. */
export function useProfileSync(installationId: string | null): void {
  const language = usePreferencesStore((state) => state.language);
  const isOffline = useIsOffline();
  const { data: user, dataUpdatedAt } = useProfileQuery();
  const { mutate: updateProfile } = useUpdateProfileMutation();
  const lastInstallationIdRef = useRef<string>(undefined);

  // `dataUpdatedAt` repeats a failed save after the next refetch of the profile.
  useEffect(() => {
    if (installationId) lastInstallationIdRef.current = installationId;
    if (!user || isOffline) return;
    // A phone without notifications clears its own id, never that of the customer's other phone.
    const isPushIdOwner = installationId !== null || user.pushId === lastInstallationIdRef.current;
    if (isPushIdOwner && user.pushId !== installationId) {
      updateProfile({ language, pushId: installationId });
    } else if (user.language !== language) {
      updateProfile({ language });
    }
  }, [user, dataUpdatedAt, isOffline, language, installationId, updateProfile]);
}
