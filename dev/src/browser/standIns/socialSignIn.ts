import { socialProviderSchema, type SocialProvider } from '@wantaem/domain';
import type { SocialSignIn } from '@wantaem/mobile/platform';
import { create } from 'zustand';
import { DEV_PATHS, STORAGE_KEYS } from '../../protocol';
import { postJson } from '../postJson';

export const SOCIAL_ACCOUNTS: Record<SocialProvider, { name: string; email: string }> = {
  google: { name: 'Lina Tari', email: 'lina.tari@example.com' },
  facebook: { name: 'Sam Bule', email: 'sam.bule@example.com' },
};

interface ConsentRequest {
  provider: SocialProvider;
  resolve: (isGranted: boolean) => void;
}

export const useConsentRequest = create<ConsentRequest | null>(() => null);

/** Each browser profile has its own account with the providers. */
function getSubject(): string {
  const subject = localStorage.getItem(STORAGE_KEYS.socialSubject) ?? crypto.randomUUID();
  localStorage.setItem(STORAGE_KEYS.socialSubject, subject);
  return subject;
}

export const socialSignIn: SocialSignIn = {
  providers: socialProviderSchema.options,
  signIn: async (provider) => {
    const isGranted = await new Promise<boolean>((resolve) =>
      useConsentRequest.setState({ provider, resolve }),
    );
    useConsentRequest.setState(null);
    if (!isGranted) return null;
    const identity = { provider, subject: getSubject(), email: SOCIAL_ACCOUNTS[provider].email };
    const response = await postJson(DEV_PATHS.identityTokens, identity);
    return { provider, idToken: await response.text() };
  },
};
