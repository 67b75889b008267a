import { SERVICES } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Icon, SERVICE_ICONS, Text, Touchable } from '../../components';
import { useAppNavigation } from '../../navigation';
import { openService } from '../../navigation/openService';
import { sizes, spacing } from '../../theme';

export function ServiceButtons({ onTaxiPress }: { onTaxiPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      {SERVICES.map((service) => {
        const isTaxi = service === 'taxi';
        const label = t(`common.services.${service}`);
        return (
          <Touchable
            key={service}
            label={label}
            onPress={isTaxi ? onTaxiPress : () => openService(navigation, service)}
            style={styles.button}
          >
            <Circle size={sizes.serviceButton} color={isTaxi ? 'accent' : undefined}>
              <Icon icon={SERVICE_ICONS[service]} size={24} color={isTaxi ? 'onAccent' : 'text'} />
            </Circle>
            <Text variant="caption" color="text" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  button: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
