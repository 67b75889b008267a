export interface TestLogin {
  name: string;
  description: string;
  email: string;
  password: string;
  phone: string;
}

export const MAIN_LOGIN: TestLogin = {
  name: 'Leiwia Kalo',
  description: 'Saved places, a balance, points and past orders',
  email: 'leiwia@example.com',
  password: 'wantaem-dev',
  phone: '+6785550101',
};

export const EMPTY_LOGIN: TestLogin = {
  name: 'Tom Naupa',
  description: 'A new, empty account',
  email: 'tom@example.com',
  password: 'wantaem-dev',
  phone: '+6785550102',
};

export const TEST_LOGINS = [MAIN_LOGIN, EMPTY_LOGIN];
