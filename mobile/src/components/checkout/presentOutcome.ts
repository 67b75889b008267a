import { StackActions } from '@react-navigation/native';
import type { AttemptOutcome } from '../../api/attempts';
import { i18n } from '../../i18n';
import { navigationRef } from '../../navigation';
import type { AttemptKind } from '../../stores/attemptStore';
import { showToast } from '../Toast';

const PRESENTERS: { [Kind in AttemptKind]: (outcome: AttemptOutcome<Kind>) => void } = {
  order: ({ result: { id, bankTransfer }, isRecovered }) => {
    navigationRef.dispatch(StackActions.popTo('Home'));
    if (bankTransfer) navigationRef.navigate('BankTransfer', { transferId: bankTransfer.id });
    else navigationRef.navigate('OrderTracking', { orderId: id });
    if (isRecovered) showToast(i18n.t('checkout.attempt.order.succeeded'));
  },
  topUp: ({ result: { id }, isRecovered }) => {
    const action = navigationRef.getCurrentRoute()?.name === 'TopUp' ? 'replace' : 'push';
    navigationRef.dispatch(StackActions[action]('BankTransfer', { transferId: id }));
    if (isRecovered) showToast(i18n.t('checkout.attempt.topUp.succeeded'));
  },
  redemption: ({ result: { code } }) =>
    showToast(i18n.t('checkout.attempt.redemption.succeeded', { code })),
};

/** Works from any screen, because the one that sent the request may no longer be mounted. */
export function presentOutcome<Kind extends AttemptKind>(outcome: AttemptOutcome<Kind>): void {
  PRESENTERS[outcome.kind](outcome);
}
