import type { Config } from '../../config/config.ts';
import type { SmsGateway } from '../auth-adapters.ts';

/** Shorter than the app's 10 s timeout, so that it receives SMS_UNAVAILABLE instead. */
const TIMEOUT_MS = 5000;

export function createHttpSmsGateway({
  SMS_GATEWAY_URL,
  SMS_GATEWAY_TOKEN,
}: Pick<Config, 'SMS_GATEWAY_URL' | 'SMS_GATEWAY_TOKEN'>): SmsGateway {
  return {
    async sendSms(message) {
      const response = await fetch(SMS_GATEWAY_URL, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(SMS_GATEWAY_TOKEN && { Authorization: `Bearer ${SMS_GATEWAY_TOKEN}` }),
        },
        body: JSON.stringify(message),
        // Following a 301 or 302 would drop the body, and might then report success.
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway refused: status=${response.status}`);
    },
  };
}
