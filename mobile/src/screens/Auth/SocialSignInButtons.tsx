import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppConfigQuery } from '../../api/queries/appConfig';
import { useSocialSignInMutation } from '../../api/queries/auth';
import { Button, ErrorBanner, Row } from '../../components';
import { usePlatform } from '../../platform';

/** Offers this build's providers, except those that the server is known to refuse. */
export function SocialSignInButtons(): ReactElement | null {
  const { t } = useTranslation();
  const { socialSignIn } = usePlatform();
  const { data: config } = useAppConfigQuery();
  const signInMutation = useSocialSignInMutation();
  const providers = socialSignIn.providers.filter(
    (provider) => config?.signInMethods.includes(provider) ?? true,
  );
  if (providers.length === 0) return null;
  return (
    <>
      <Row gap="sm">
        {providers.map((provider) => (
          <Button
            key={provider}
            variant="secondary"
            label={t(`auth.welcome.${provider}`)}
            isLoading={signInMutation.isPending && signInMutation.variables === provider}
            isDisabled={signInMutation.isPending && signInMutation.variables !== provider}
            onPress={() => signInMutation.mutate(provider)}
            style={{ flex: 1 }}
          />
        ))}
      </Row>
      <ErrorBanner error={signInMutation.error} />
    </>
  );
}
