import type { OptionGroup } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n';
import { spacing } from '../../../theme';
import { Badge } from '../../Badge';
import { Card } from '../../Card';
import { joinDetails } from '../../joinText';
import { Row } from '../../layout';
import { CheckboxRow, RadioRow } from '../../selectionRows';
import { Text } from '../../Text';
import type { ItemForm } from './useItemForm';

/** Must be a direct child of the scroll content, which the groups' offsets are relative to. */
export function OptionPicker({ form }: { form: ItemForm }): ReactElement[] {
  return form.item.optionGroups.map((group) => (
    <OptionGroupCard key={group.name} form={form} group={group} />
  ));
}

function OptionGroupCard({ form, group }: { form: ItemForm; group: OptionGroup }) {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const { required, max } = group;
  const chosenNames = form.options
    .filter((option) => option.group === group.name)
    .map((option) => option.name);
  const isInvalid = form.invalidGroup === group.name;
  // An optional single choice can be cleared again, which a radio button does not suggest.
  const isRadioGroup = required && max === 1;
  const OptionRow = isRadioGroup ? RadioRow : CheckboxRow;
  const rule = joinDetails(
    t(required ? 'catalog.options.required' : 'catalog.options.optional'),
    (max > 1 || !required) && t('catalog.options.max', { max }),
  );
  return (
    <Card
      role={isRadioGroup ? 'radiogroup' : 'group'}
      aria-label={group.name}
      padding="rows"
      outline={isInvalid ? 'danger' : undefined}
      onLayout={(event) => form.setGroupOffset(group.name, event.nativeEvent.layout.y)}
    >
      <Row gap="sm" style={styles.header}>
        <Text role="heading" variant="label" style={styles.title}>
          {group.name}
        </Text>
        {isInvalid ? (
          <View role="alert" aria-live="assertive">
            <Badge
              tone="danger"
              label={chosenNames.length === 0 ? t('catalog.options.missing') : rule}
            />
          </View>
        ) : (
          <Text variant="caption">{rule}</Text>
        )}
      </Row>
      {group.options.map(({ name, price }) => (
        <OptionRow
          key={name}
          title={name}
          value={price > 0 ? `+${formatVatu(price)}` : undefined}
          isSelected={chosenNames.includes(name)}
          isDisabled={max > 1 && chosenNames.length >= max && !chosenNames.includes(name)}
          onPress={() => form.toggleOption(group, name)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'center',
    minHeight: 34,
    marginTop: spacing.xs,
  },
  title: { flexShrink: 1 },
});
