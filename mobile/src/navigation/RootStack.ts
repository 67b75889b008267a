import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useProfileQuery } from '../api/queries/profile';
import { DeletionPendingScreen } from '../screens/Profile/DeletionPendingScreen';
import { ProfileSetupScreen } from '../screens/Profile/ProfileSetupScreen';
import { useSessionStore } from '../stores/sessionStore';
import { HomeDrawer } from './HomeDrawer';
import { accountScreens } from './screens/accountScreens';
import { bookingScreens } from './screens/bookingScreens';
import { catalogScreens } from './screens/catalogScreens';
import { orderScreens } from './screens/orderScreens';
import { paymentScreens } from './screens/paymentScreens';
import { signInScreens } from './screens/signInScreens';

function useAccountState() {
  const status = useSessionStore((state) => state.status);
  const { data: user } = useProfileQuery();
  if (status !== 'signedIn') return 'signedOut';
  if (user?.deletedRequestedAt) return 'deletionPending';
  return user?.name === '' ? 'profileIncomplete' : 'active';
}

const useIsSignedOut = () => useAccountState() === 'signedOut';
const useIsDeletionPending = () => useAccountState() === 'deletionPending';
const useIsProfileIncomplete = () => useAccountState() === 'profileIncomplete';
const useIsActive = () => useAccountState() === 'active';

/** Exactly one group is mounted, so a change of account state also discards the history. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: signInScreens },
    DeletionPending: {
      if: useIsDeletionPending,
      screens: { DeletionPending: DeletionPendingScreen },
    },
    ProfileIncomplete: {
      if: useIsProfileIncomplete,
      screens: { ProfileSetup: ProfileSetupScreen },
    },
    Active: {
      if: useIsActive,
      screens: {
        Home: HomeDrawer,
        ...accountScreens,
        ...bookingScreens,
        ...catalogScreens,
        ...orderScreens,
        ...paymentScreens,
      },
    },
  },
}).getComponent();
