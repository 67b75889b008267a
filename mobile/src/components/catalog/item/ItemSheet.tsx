import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { LIMITS } from '@wantaem/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n';
import { removeCartLine } from '../../../stores/cartStore';
import { Button } from '../../Button';
import { Column, Row } from '../../layout';
import { Sheet } from '../../sheet/Sheet';
import { Text } from '../../Text';
import { TextField } from '../../TextField';
import { ItemFooter } from './ItemFooter';
import { ItemImage } from './ItemImage';
import { OptionPicker } from './OptionPicker';
import { StockBadge } from './StockBadge';
import { useItemForm, type ItemFormOptions } from './useItemForm';

interface ItemSheetProps extends ItemFormOptions {
  isProviderClosed?: boolean;
  onClose: () => void;
}

/** Open while mounted, so each opening starts from a fresh form. */
export function ItemSheet({
  isProviderClosed,
  onClose,
  ...formOptions
}: ItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const form = useItemForm(formOptions, scrollRef);
  const { item, provider, editedLine } = formOptions;
  return (
    <Sheet
      isOpen
      isTitleHidden
      title={item.name}
      scrollRef={scrollRef}
      onClose={onClose}
      footer={<ItemFooter form={form} isClosed={isProviderClosed} onSubmitted={onClose} />}
    >
      <Row>
        <ItemImage service={provider.service} imageUrl={item.imageUrl} size={88} />
        <Column gap="xs" flex={1}>
          <Text role="heading" variant="title">
            {item.name}
          </Text>
          {item.description ? <Text variant="caption">{item.description}</Text> : null}
          <Row gap="sm">
            <Text variant="label" weight="semibold">
              {formatVatu(item.price)}
            </Text>
            <StockBadge stock={item.stock} />
          </Row>
        </Column>
      </Row>
      <OptionPicker form={form} />
      {provider.service === 'food' && (
        <TextField
          isLabelHidden
          icon={Pencil}
          label={t('food.note')}
          value={form.note}
          onChangeText={form.setNote}
          maxLength={LIMITS.noteLength}
          enterKeyHint="done"
        />
      )}
      {editedLine && (
        <Button
          isCompact
          variant="danger"
          icon={Trash}
          label={t('catalog.cart.remove')}
          onPress={() => removeCartLine(editedLine.id)}
        />
      )}
    </Sheet>
  );
}
