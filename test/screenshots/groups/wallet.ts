import { createCoupon, recordDeposit } from '../../support/journey.ts';
import type { CaptureSession } from '../support/capture-session.ts';
import { findItem, signInMainCustomer } from '../support/server-data.ts';

export async function captureWallet(session: CaptureSession, server) {
  const { operator } = server;
  const customer = await signInMainCustomer(server);
  const topUp = await customer.post('/wallet/topups', { amount: 5000 });
  await customer.post('/coupons', {
    code: await createCoupon(operator, { code: 'TANKYU', kind: 'percent', value: 5 }),
  });
  await session.launch({ customer });

  await session.captureRoute('Wallet', 'pending-top-up');
  await session.captureOffline();
  const { id: transactionId } = await findItem(customer, '/wallet/transactions', {
    reason: 'order_refund',
  });
  await session.captureRoute('WalletTransaction', 'refund', { transactionId });
  await session.captureRoute('TopUp', 'default', { suggestedAmount: 5000 });

  await session.captureRoute('BankTransfer', 'default', { transferId: topUp.id });
  await session.click('bank.slip.start');
  await session.capture('slip');
  await session.selectPhoto();
  await session.capture('slip-selected');
  await session.click('bank.slip.send');
  await session.waitForText('bank.stages.slipSent.title');
  await session.capture('slip-sent');
  await recordDeposit(operator, topUp.reference, topUp.amount);
  await session.waitForText('bank.outcomes.completed.title');
  await session.capture('confirmed');

  const { id: transferId } = await customer.post('/wallet/topups', { amount: 2000 });
  await session.openRoute('BankTransfer', { transferId });
  await session.captureSheet('bank.withdraw.action', 'withdraw');
  await operator.post(`/operator/bank-transfers/${transferId}/reject`, {
    reason: 'The slip is for another account.',
  });
  await session.waitForText('bank.outcomes.rejected.title');
  await session.capture('rejected');

  await session.captureRoute('PointsHistory');
  await session.captureRoute('Promotions');
  await session.runStep(({ page }) => page.getByRole('button', { name: 'TANKYU' }).click());
  await session.capture('service-choice');
}
