import { POLICY, type SlotDay } from '@wantaem/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  EmptyState,
  QueryState,
  SectionHeading,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../components';
import { useFormat } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { radii } from '../../theme';
import { DayPicker } from './DayPicker';
import { SlotGrid, SlotGridSkeleton } from './SlotGrid';
import type { SlotSelection } from './useSlotSelection';

interface SlotCalendarProps {
  days: SlotDay[];
  selection: SlotSelection;
  canReduceHours: boolean;
}

export function SlotCalendar({ days, selection, canReduceHours }: SlotCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const navigation = useAppNavigation();
  const { date, slotStart, unavailableStart, slotsQuery } = selection;
  // A booked or past start stays in the list; one that would run past closing time does not.
  const isTooLate = !slotsQuery.data?.some(({ start }) => start === unavailableStart);

  if (!date || !days.some((day) => day.isAvailable)) {
    return (
      <EmptyState
        illustration="calendar"
        title={t('services.noSlots', { days: POLICY.bookingHorizonDays })}
        message={canReduceHours ? t('services.tryFewerHours') : undefined}
        action={{
          label: t('services.browse'),
          variant: 'secondary',
          onPress: () => navigation.popTo('Services'),
        }}
      />
    );
  }
  return (
    <>
      <DayPicker days={days} selectedDate={date} onSelect={selection.selectDate} />
      <SectionHeading title={t('services.startTime')} detail={t('services.timeZone')} />
      {unavailableStart ? (
        <Banner
          tone="warning"
          icon={CalendarX}
          message={t(isTooLate ? 'services.slotTooLate' : 'services.slotUnavailable', {
            time: formatTime(unavailableStart),
          })}
        />
      ) : null}
      <QueryState query={slotsQuery} skeleton={<SlotGridSkeleton />}>
        {(slots) =>
          slots.length > 0 ? (
            <SlotGrid slots={slots} selectedStart={slotStart} onSelect={selection.selectSlot} />
          ) : (
            <Text color="textSecondary">{t('services.noSlotsOnDay')}</Text>
          )
        }
      </QueryState>
    </>
  );
}

export function SlotCalendarSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SkeletonGroup>
        <Skeleton height={112} radius={radii.control} />
      </SkeletonGroup>
      <SectionHeading title={t('services.startTime')} detail={t('services.timeZone')} />
      <SlotGridSkeleton />
    </>
  );
}
