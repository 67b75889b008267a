import type { CaptureSession } from '../support/capture-session.ts';
import { signInMainCustomer } from '../support/server-data.ts';

export async function captureAccount(session: CaptureSession, server) {
  await session.launch({ customer: await signInMainCustomer(server) });
  await session.captureRoute('Settings');
  await session.captureSheet('settings.signOut.label', 'sign-out');
  await session.captureRoute('EditProfile');
  await session.captureRoute('VerifyPhone', 'default', { phone: '+6785550172' });
  await session.captureRoute('DeleteAccount');
  await session.captureRoute('About');
  for (const documentName of ['policies', 'terms', 'privacy']) {
    await session.captureRoute('Legal', documentName, { documentName });
  }
}
