import { createCustomerClient } from '../../../backend/test/support/actors.ts';
import type { CaptureSession } from '../support/capture-session.ts';

export async function captureSignIn(session: CaptureSession, server) {
  const credentials = { email: 'mere@example.com', password: 'correct password' };
  const customer = createCustomerClient(
    server,
    await server.anonymous.post('/auth/register', credentials),
  );
  await customer.delete('/me', { confirmation: 'DELETE' });

  await session.launch();
  await session.capture('default');
  await session.captureOffline();
  await session.captureRoute('PasswordReset', 'default', { email: credentials.email });
  await session.captureRoute('NewPassword', 'default', { email: credentials.email });

  await session.captureRoute('EmailSignIn');
  await session.click('auth.email.register', 'tab');
  await session.click('auth.email.register');
  await session.capture('invalid');
  await session.click('auth.email.login', 'tab');
  await session.fill('auth.email.label', credentials.email);
  await session.fill('auth.password.label', credentials.password);
  await session.click('auth.email.login');
  await session.waitForText('settings.pendingDeletion.title');
  await session.capture('default');
  await session.click('settings.signOut.label');

  await session.click('auth.welcome.phone');
  await session.capture('default');
  const getPhone = (passIndex: number) => `+678555017${passIndex}`;
  await session.runStep((device, index) => device.fill('auth.phone.label', getPhone(index)));
  await session.click('auth.code.send');
  await session.waitForText('auth.code.title');
  await session.capture('default');
  await session.runStep((device, index) =>
    device.fill('auth.code.label', server.inbox.readCode(getPhone(index))),
  );
  await session.waitForText('auth.setup.greeting');
  await session.capture('default');
}
