import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AccountParamList } from './params/account';
import type { BookingParamList } from './params/booking';
import type { CatalogParamList } from './params/catalog';
import type { OrderParamList } from './params/order';
import type { PaymentParamList } from './params/payment';

export type RootStackParamList = { Home: undefined } & AccountParamList &
  BookingParamList &
  CatalogParamList &
  OrderParamList &
  PaymentParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;
