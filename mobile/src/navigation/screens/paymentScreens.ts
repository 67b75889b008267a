export const paymentScreens = {};
