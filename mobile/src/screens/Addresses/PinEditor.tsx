import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import {
  BackButton,
  IconCircle,
  ListRow,
  OfflineBanner,
  Row,
  SearchField,
  Text,
} from '../../components';
import { LocationBanner } from '../../components/address';
import { LocateButton } from '../../components/map/LocateButton';
import { MapLayout } from '../../components/map/MapLayout';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { usePlatform } from '../../platform';
import { CenterPin } from './CenterPin';
import { PinSearchResults } from './PinSearchResults';
import type { Pin } from './usePin';

interface PinEditorProps {
  pin: Pin;
  title: string;
  titleAction?: ReactNode;
  footer: ReactNode;
  /** The form fields below the pin's address. */
  children: ReactNode;
}

/** A map that moves under a fixed pin, with place search and a form panel. */
export function PinEditor({
  pin,
  title,
  titleAction,
  footer,
  children,
}: PinEditorProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const [searchText, setSearchText] = useState('');
  const isKeyboardVisible = useIsKeyboardVisible();
  const isSearching = searchText.trim() !== '';
  const pendingText = t(pin.isOutsideVanuatu ? 'addresses.pin.outside' : 'addresses.pin.loading');

  function closeSearch() {
    setSearchText('');
    Keyboard.dismiss();
  }

  return (
    <MapLayout
      renderMap={(padding) => (
        <>
          <MapView
            camera={pin.camera}
            padding={padding}
            accessibilityLabel={t('addresses.pin.map')}
            onCenterChange={pin.setCenter}
          />
          <CenterPin padding={padding} />
        </>
      )}
      header={
        <>
          <BackButton onPress={isSearching ? closeSearch : undefined} />
          <SearchField
            label={t('addresses.search.label')}
            value={searchText}
            onChangeText={setSearchText}
            style={styles.fill}
          />
        </>
      }
      overlay={
        <>
          <OfflineBanner />
          {!isSearching && <LocationBanner />}
        </>
      }
      dropdown={
        isSearching && (
          <PinSearchResults searchText={searchText} onSelect={pin.moveTo} onClose={closeSearch} />
        )
      }
      floatingButton={<LocateButton onLocate={pin.moveTo} />}
      footer={footer}
    >
      {/* Above the keyboard of a small phone, the panel has room for the fields only. */}
      {!isKeyboardVisible && (
        <>
          <Row>
            <Text role="heading" variant="title" style={styles.fill}>
              {title}
            </Text>
            {titleAction}
          </Row>
          <ListRow
            leading={<IconCircle icon={MapPin} tone={pin.isOutsideVanuatu ? 'danger' : 'accent'} />}
            title={pin.address?.text ?? pendingText}
            subtitle={t('addresses.pin.hint')}
            numberOfLines={1}
          />
        </>
      )}
      {children}
    </MapLayout>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
