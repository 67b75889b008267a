import {
  amountSchema,
  canTransition,
  getCancellationTerms,
  POLICY,
  type Order,
} from '@wantaem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '../../api/apiError';
import { useCancelOrderMutation } from '../../api/queries/orders';
import { getServerTime } from '../../api/serverClock';
import { Banner, Button, ConfirmSheet, Sheet, Text } from '../../components';
import { useIsInDoubleTapInterval } from '../../hooks/useIsInDoubleTapInterval';
import { useFormat } from '../../i18n';
import { useIsOffline } from '../../stores/connectionStore';
import { CancellationAmounts } from './CancellationAmounts';

const SUBJECTS = {
  taxi: 'ride',
  food: 'order',
  parcel: 'order',
  shop: 'order',
  service: 'booking',
} as const;

interface CancellationSheetProps {
  order: Order;
  onClose: () => void;
}

export function CancellationSheet({ order, onClose }: CancellationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const isOffline = useIsOffline();
  const cancellation = useCancelOrderMutation(order.id);
  // The fee rises only after the server has refused the one shown, never just before a press.
  const [fee, setFee] = useState(() => getCancellationTerms(order, getServerTime()).fee);
  const isInDoubleTapInterval = useIsInDoubleTapInterval(fee);

  function updateFee({ code, details }: ApiError) {
    if (code === 'CANCEL_FEE_CHANGED') setFee(amountSchema.parse(details?.fee));
  }

  if (!canTransition(order, 'cancelled', 'customer')) {
    return (
      <Sheet
        isOpen
        title={t('tracking.cancel.tooLateTitle')}
        onClose={onClose}
        footer={<Button label={t('common.close')} onPress={onClose} />}
      >
        <Text color="textSecondary">{t('tracking.cancel.tooLateMessage')}</Text>
      </Sheet>
    );
  }

  const subject = SUBJECTS[order.service];
  const { serviceFeePercent: percent, serviceFreeHours: hours } = POLICY.cancellation;
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t(`tracking.cancel.${subject}.title`)}
      message={
        fee > 0
          ? t(`tracking.cancel.${subject}.feeReason`, { percent, hours })
          : t('tracking.cancel.free')
      }
      cancelLabel={t(`tracking.cancel.${subject}.keep`)}
      confirmLabel={
        fee > 0
          ? t('tracking.cancel.confirmWithFee', { amount: formatVatu(fee) })
          : t('tracking.cancel.confirmFree')
      }
      isLoading={cancellation.isPending}
      isConfirmDisabled={isOffline || isInDoubleTapInterval}
      error={cancellation.error}
      onConfirm={() => cancellation.mutate({ expectedFee: fee }, { onError: updateFee })}
      onClose={onClose}
    >
      <CancellationAmounts order={order} fee={fee} />
      {isOffline && <Banner tone="warning" message={t('tracking.cancel.offline')} />}
    </ConfirmSheet>
  );
}
