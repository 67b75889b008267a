import type { AuthResult, User } from '@wantaem/domain';

export function createAuthResult(user: Partial<User> = {}): AuthResult {
  return {
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    user: {
      id: 'customer-a',
      authUid: 'auth-a',
      name: 'Mere Kalo',
      phone: '+6785550100',
      isPhoneVerified: true,
      email: null,
      language: 'en',
      walletBalance: 0,
      loyaltyPoints: 0,
      pushId: null,
      deletedRequestedAt: null,
      createdAt: '2027-01-01T00:00:00.000Z',
      ...user,
    },
  };
}
