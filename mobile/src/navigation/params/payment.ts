export type PaymentParamList = {
  Wallet: undefined;
  WalletTransaction: { transactionId: string };
  TopUp: { suggestedAmount?: number };
  BankTransfer: { transferId: string };
  Promotions: undefined;
  PointsHistory: undefined;
};
