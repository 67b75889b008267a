import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button, DiscardChangesSheet, Screen } from '../../components';
import { useFormat } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { useIsOffline } from '../../stores/connectionStore';
import { ParcelFields } from './ParcelFields';
import { useParcelForm, useWeightKg } from './parcelForm';
import { calculatePricePreview } from './parcelPrice';
import { ParcelPriceCard } from './ParcelPriceCard';
import { ParcelTripSection } from './ParcelTripSection';
import { SizePicker } from './SizePicker';
import { useParcelTrip } from './useParcelTrip';

export function ParcelFormScreen({ route, navigation }: ScreenProps<'ParcelForm'>): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const isOffline = useIsOffline();
  const scrollRef = useRef<ScrollView>(null);
  const template = route.params?.template;
  const form = useParcelForm(template?.parcel);
  const trip = useParcelTrip(template);
  const price = calculatePricePreview(trip, useWeightKg(form));

  const submitForm = form.handleSubmit((details) => {
    const { pickup, dropoff, scope } = trip;
    // Each refusal scrolls to its explanation.
    if (!pickup || !dropoff || trip.hasIdenticalStops) return scrollRef.current?.scrollTo({ y: 0 });
    if (!price) return scrollRef.current?.scrollToEnd();
    navigation.navigate('ParcelCheckout', {
      input: { service: 'parcel', pickup, dropoff, parcel: { ...details, scope } },
    });
  });

  return (
    <Screen
      title={t('parcel.title')}
      scrollRef={scrollRef}
      footer={
        <Button
          label={t('common.continue')}
          trailingText={price ? formatVatu(price.total) : undefined}
          isDisabled={isOffline}
          onPress={() => void submitForm()}
        />
      }
    >
      <ParcelTripSection trip={trip} isSubmitted={form.formState.isSubmitted} />
      <SizePicker form={form} />
      <ParcelFields form={form} />
      <ParcelPriceCard trip={trip} price={price} />
      <DiscardChangesSheet hasChanges={form.formState.isDirty} />
    </Screen>
  );
}
