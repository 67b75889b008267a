import { isDriverService, type Order } from '@wantaem/domain';
import type { ParseKeys } from 'i18next';
import type { IllustrationName } from '../../components';
import { SERVICE_ILLUSTRATIONS } from '../../components/order';

interface Outcome {
  illustration: IllustrationName;
  titleKey: ParseKeys;
  messageKey: ParseKeys | null;
}

/** Describes how an order with a terminal status ended. */
export function getOutcome({ status, service, cancelCause }: Order): Outcome {
  const party = isDriverService(service) ? 'driver' : 'provider';
  if (status === 'completed') {
    return {
      illustration: SERVICE_ILLUSTRATIONS[service],
      titleKey: `receipt.completed.${service}`,
      messageKey: null,
    };
  }
  if (status === 'expired' || status === 'rejected') {
    return {
      illustration: status === 'expired' ? 'hourglass' : 'warning',
      titleKey: `receipt.${status}.${party}.title`,
      messageKey: `receipt.${status}.${party}.message`,
    };
  }
  return {
    illustration: 'cross',
    titleKey: service === 'taxi' ? 'receipt.cancelled.rideTitle' : 'receipt.cancelled.title',
    messageKey: cancelCause && `receipt.cancelled.causes.${cancelCause}`,
  };
}

/** The total of an order that was not completed is not what it cost. */
export function getTotalLabelKey({ status }: Order): ParseKeys {
  return status === 'completed' ? 'common.total' : 'receipt.originalTotal';
}
