import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { HomeDrawer } from './HomeDrawer';
import { accountScreens } from './screens/accountScreens';
import { bookingScreens } from './screens/bookingScreens';
import { catalogScreens } from './screens/catalogScreens';
import { orderScreens } from './screens/orderScreens';
import { paymentScreens } from './screens/paymentScreens';

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Home: HomeDrawer,
    ...accountScreens,
    ...bookingScreens,
    ...catalogScreens,
    ...orderScreens,
    ...paymentScreens,
  },
}).getComponent();
