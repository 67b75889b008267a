import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createHttpSmsGateway } from '../../src/auth/adapters/http-sms-gateway.ts';
import { createSmtpMailer } from '../../src/auth/adapters/smtp-mailer.ts';
import { listenOnLoopback, startHttpServer } from '../support/instances.ts';

const SMS = { to: '+6785550100', text: '您的验证码是 123456' };

test('posts an SMS as JSON with the bearer token', async () => {
  const requests: unknown[] = [];
  const SMS_GATEWAY_URL = await startHttpServer(async (request, response) => {
    requests.push([request.method, request.headers.authorization, await json(request)]);
    response.end();
  });
  await createHttpSmsGateway({ SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN: 'secret' }).sendSms(SMS);
  expect(requests).toEqual([['POST', 'Bearer secret', SMS]]);
});

test('fails when the SMS gateway refuses', async () => {
  const SMS_GATEWAY_URL = await startHttpServer((_, response) => response.writeHead(502).end());
  await expect(createHttpSmsGateway({ SMS_GATEWAY_URL }).sendSms(SMS)).rejects.toThrow(
    'status=502',
  );
});

test('times out when the SMS gateway never responds', async () => {
  const SMS_GATEWAY_URL = await startHttpServer(() => undefined);
  await expect(createHttpSmsGateway({ SMS_GATEWAY_URL }).sendSms(SMS)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

test('delivers an email over SMTP', async () => {
  const lines: string[] = [];
  const smtpServer = createServer((socket) => {
    let isReadingMessage = false;
    socket.write('220 Ready\r\n');
    createInterface({ input: socket, crlfDelay: Infinity }).on('line', (line) => {
      lines.push(line);
      if (isReadingMessage && line !== '.') return;
      isReadingMessage = line === 'DATA';
      socket.write(isReadingMessage ? '354 Continue\r\n' : '250 OK\r\n');
    });
  });
  const mailer = createSmtpMailer(
    `smtp://${await listenOnLoopback(smtpServer)}`,
    'help@wantaem.example',
  );
  await mailer.sendEmail({ to: 'mere@example.com', subject: 'Reset', text: 'Code 123456' });
  expect(lines).toEqual(
    expect.arrayContaining([
      'RCPT TO:<mere@example.com>',
      'From: Wantaem <help@wantaem.example>',
      'Subject: Reset',
      'Code 123456',
    ]),
  );
});
