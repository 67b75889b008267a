import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePlatform, type Photo, type PhotoSource } from '../../platform';
import { spacing, useTheme } from '../../theme';
import { Banner } from '../Banner';
import { TouchableCard } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { PhotoPreview } from './PhotoPreview';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
] as const;

interface PhotoPickerProps {
  photo: Photo | null;
  onChange: (photo: Photo | null) => void;
  isDisabled?: boolean;
}

export function PhotoPicker({ photo, onChange, isDisabled }: PhotoPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const platform = usePlatform();
  const picker = useMutation({
    mutationFn: (source: PhotoSource) => platform.imagePicker.pickPhoto(source),
    onSuccess: (result) => result.status === 'picked' && onChange(result.photo),
  });

  if (photo) {
    return (
      <View>
        <PhotoPreview uri={photo.uri} label={t('checkout.photo.preview')} />
        <IconButton
          variant="primary"
          icon={X}
          label={t('checkout.photo.remove')}
          isDisabled={isDisabled}
          onPress={() => onChange(null)}
          style={styles.removeButton}
        />
      </View>
    );
  }
  return (
    <Column gap="sm">
      <Row gap="sm" style={styles.sources}>
        {SOURCES.map(({ source, icon }) => (
          <TouchableCard
            key={source}
            label={t(`checkout.photo.${source}`)}
            isDisabled={isDisabled}
            onPress={() => picker.mutate(source)}
            style={styles.source}
          >
            {picker.isPending && picker.variables === source ? (
              <ActivityIndicator aria-hidden size={24} color={colors.accent} />
            ) : (
              <Icon icon={icon} size={24} color="accent" />
            )}
            <Text align="center">{t(`checkout.photo.${source}`)}</Text>
          </TouchableCard>
        ))}
      </Row>
      {picker.isSuccess && picker.data.status === 'denied' && (
        <Banner
          tone="warning"
          message={t(`checkout.photo.denied.${picker.variables}`)}
          action={{
            label: t('common.menu.settings'),
            onPress: () => void platform.openSettings(),
          }}
        />
      )}
      {picker.isError && <Banner tone="danger" message={t('errors.api.INVALID_IMAGE')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  sources: { alignItems: 'stretch' },
  source: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.sm },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
