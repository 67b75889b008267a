import { BankTransferScreen } from '../../screens/BankTransfer/BankTransferScreen';
import { PointsHistoryScreen } from '../../screens/Promotions/PointsHistoryScreen';
import { PromotionsScreen } from '../../screens/Promotions/PromotionsScreen';
import { TopUpScreen } from '../../screens/Wallet/TopUpScreen';
import { WalletScreen } from '../../screens/Wallet/WalletScreen';
import { WalletTransactionScreen } from '../../screens/Wallet/WalletTransactionScreen';

export const paymentScreens = {
  Wallet: WalletScreen,
  WalletTransaction: WalletTransactionScreen,
  TopUp: TopUpScreen,
  BankTransfer: BankTransferScreen,
  Promotions: PromotionsScreen,
  PointsHistory: PointsHistoryScreen,
};
