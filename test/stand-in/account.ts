import type { Address, AuthTokens, CustomerCoupon, Order, User } from '@wantaem/domain';
import { randomUUID } from 'node:crypto';

/** All that the stand-in keeps for one customer. The balance is `user.walletBalance`. */
export interface Account extends AuthTokens {
  id: string;
  user: User;
  addresses: Address[];
  coupons: CustomerCoupon[];
  orders: Order[];
}

export class Accounts {
  private readonly accountsByToken = new Map<string, Account>();

  createAccount(profile: Partial<User> = {}): Account {
    const id = randomUUID();
    const user: User = {
      id,
      authUid: id,
      name: 'Mere Kalo',
      phone: '+6785550100',
      isPhoneVerified: true,
      email: null,
      language: 'en',
      walletBalance: 0,
      loyaltyPoints: 0,
      pushId: null,
      deletedRequestedAt: null,
      createdAt: new Date().toISOString(),
      ...profile,
    };
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    const account = { ...tokens, id, user, addresses: [], coupons: [], orders: [] };
    this.accountsByToken.set(account.accessToken, account);
    return account;
  }

  findAccount(accessToken: string): Account | undefined {
    return this.accountsByToken.get(accessToken);
  }
}
