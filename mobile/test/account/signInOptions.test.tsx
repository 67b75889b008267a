import { screen, waitFor } from '@testing-library/react-native';
import { queryKeys } from '../../src/api/queryKeys';
import { SocialSignInButtons } from '../../src/screens/Auth/SocialSignInButtons';
import { createFakePlatform } from '../support/fakePlatform';
import { createErrorResponse } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';

it.each([
  ['lists Google only', { signInMethods: ['google'] }, ['Google']],
  ['fails', createErrorResponse('RATE_LIMITED'), ['Google', 'Facebook']],
])('offers the usable providers when GET /config %s', async (_title, response, expectedLabels) => {
  const platform = createFakePlatform();
  platform.socialSignIn.providers = ['google', 'facebook'];
  const { queryClient } = await renderScreen(SocialSignInButtons, {
    platform,
    routes: { 'GET /config': response },
  });
  await waitFor(() => {
    expect(queryClient.getQueryState(queryKeys.appConfig).status).not.toBe('pending');
    expect(screen.getAllByRole('button')).toHaveLength(expectedLabels.length);
  });
  for (const name of expectedLabels) expect(screen.getByRole('button', { name })).toBeEnabled();
});
