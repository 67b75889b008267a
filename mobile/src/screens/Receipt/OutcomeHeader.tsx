import type { Order } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Circle, Column, Illustration, Text } from '../../components';
import { useOrderText } from '../../components/order';
import { spacing } from '../../theme';
import { getOutcome } from './outcome';

export function OutcomeHeader({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { getTitle } = useOrderText();
  const { illustration, titleKey, messageKey } = getOutcome(order);
  const reason = order.endReason ?? order.bankTransfer?.rejectionReason;
  return (
    <>
      <Column gap="sm" style={styles.header}>
        <Circle size={84}>
          <Illustration name={illustration} size={52} />
        </Circle>
        <Text role="heading" aria-live="polite" variant="headline" align="center">
          {t(titleKey)}
        </Text>
        <Text color="textSecondary" align="center">
          {messageKey ? t(messageKey, { name: order.provider?.name }) : getTitle(order)}
        </Text>
      </Column>
      {reason ? <Banner tone="warning" title={t('receipt.reason')} message={reason} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
