import type { BankTransfer } from '@wantaem/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Circle, IconCircle, ListRow, Text } from '../../components';
import { getPendingStage } from './transferState';

const MARKER_SIZE = 30;

function StepMarker({ index, currentIndex }: { index: number; currentIndex: number }) {
  if (index < currentIndex) return <IconCircle icon={Check} size={MARKER_SIZE} tone="success" />;
  const isCurrent = index === currentIndex;
  return (
    <Circle size={MARKER_SIZE} color={isCurrent ? 'accent' : undefined}>
      <Text color={isCurrent ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.3}>
        {index + 1}
      </Text>
    </Circle>
  );
}

export function TransferSteps({ transfer }: { transfer: BankTransfer }): ReactElement {
  const { t } = useTranslation();
  const steps = ['transfer', 'slip', transfer.orderId ? 'confirmOrder' : 'confirmTopUp'] as const;
  const currentIndex = getPendingStage(transfer) === 'slipSent' ? steps.length - 1 : 0;
  return (
    <Card padding="rows">
      {steps.map((step, index) => (
        <ListRow
          key={step}
          title={t(`bank.steps.${step}.title`)}
          subtitle={t(`bank.steps.${step}.hint`)}
          leading={<StepMarker index={index} currentIndex={currentIndex} />}
        />
      ))}
    </Card>
  );
}
