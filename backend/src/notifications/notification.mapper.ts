import { formatVatu, type Language, type Notification, type Service } from '@wantaem/domain';
import type { NotificationContent } from './notification-content.ts';
import type { NotificationRow } from './notifications.tables.ts';
import { BISLAMA_TEXTS } from './texts/bi.ts';
import { ENGLISH_TEXTS } from './texts/en.ts';
import { FRENCH_TEXTS } from './texts/fr.ts';
import type { NotificationTexts, ServiceTemplates, Template } from './texts/notification-texts.ts';
import { CHINESE_TEXTS } from './texts/zh.ts';

const TEXTS: Record<Language, NotificationTexts> = {
  en: ENGLISH_TEXTS,
  bi: BISLAMA_TEXTS,
  fr: FRENCH_TEXTS,
  zh: CHINESE_TEXTS,
};

const TYPES: Record<NotificationContent['kind'], Notification['type']> = {
  order_status: 'order_status',
  provider_nearby: 'provider_nearby',
  return_status: 'return',
  wallet_transaction: 'wallet',
  amount_due: 'wallet',
  transfer_partial: 'wallet',
  transfer_rejected: 'wallet',
  support_reply: 'support',
};

/** A number is an amount in vatu. */
type TemplateValues = Record<string, string | number>;

function selectForService(templates: ServiceTemplates, service: Service): Template {
  return Array.isArray(templates) ? templates : (templates[service] ?? templates.default);
}

function selectTemplate(
  content: NotificationContent,
  texts: NotificationTexts,
): [Template, TemplateValues] {
  switch (content.kind) {
    case 'order_status': {
      const template =
        content.status === 'cancelled'
          ? texts.cancelled[content.cancelCause ?? 'operator']
          : selectForService(texts.status[content.status], content.service);
      const provider = content.providerName ?? texts.unnamedProvider;
      return [template, { order: content.orderNumber, provider }];
    }
    case 'provider_nearby':
      return [selectForService(texts.nearby[content.destination], content.service), {}];
    case 'return_status':
      return [texts.returns[content.status], { order: content.orderNumber }];
    case 'wallet_transaction': {
      const { reason, amount, balance } = content;
      const body = amount < 0 ? texts.walletDebit : texts.walletCredit;
      return [[texts.walletTitles[reason], body], { amount: Math.abs(amount), balance }];
    }
    case 'amount_due':
      return [texts.amountDue, { amount: content.amountDue }];
    case 'transfer_partial':
      return [texts.transferPartial, { amount: content.remainingAmount }];
    case 'transfer_rejected':
      return [texts.transferRejected, { amount: content.amount }];
    case 'support_reply':
      return [texts.supportReply, { order: content.orderNumber }];
  }
}

export function mapNotification(
  { id, content, isRead, createdAt }: Omit<NotificationRow, 'sequence' | 'userId'>,
  language: Language,
): Notification {
  const [[title, body], values] = selectTemplate(content, TEXTS[language]);
  const formatValue = (placeholder: string, name: string): string => {
    const value = values[name] ?? placeholder;
    return typeof value === 'number' ? formatVatu(value, language) : value;
  };
  return {
    id,
    type: TYPES[content.kind],
    title,
    body: body.replace(/\{(\w+)\}/g, formatValue),
    ticketId: 'ticketId' in content ? content.ticketId : null,
    bankTransferId: 'bankTransferId' in content ? content.bankTransferId : null,
    orderId: 'orderId' in content ? content.orderId : null,
    isRead,
    createdAt,
  };
}
