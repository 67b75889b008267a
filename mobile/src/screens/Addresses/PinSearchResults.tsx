import type { AddressSnapshot } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { spacing } from '../../theme';
import { PlaceResults } from './PlaceResults';

interface PinSearchResultsProps {
  searchText: string;
  onSelect: (address: AddressSnapshot) => void;
  onClose: () => void;
}

/** Covers the map and its form, so Android's back action returns to them. */
export function PinSearchResults({
  searchText,
  onSelect,
  onClose,
}: PinSearchResultsProps): ReactElement {
  useAndroidBack(onClose);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <PlaceResults
        searchText={searchText}
        onChooseOnMap={onClose}
        onSelect={(address) => {
          onSelect(address);
          onClose();
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: spacing.lg } });
