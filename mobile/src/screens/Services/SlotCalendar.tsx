import { POLICY, type SlotDay } from '@wantaem/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState, QueryState, SectionHeading, Text } from '../../components';
import { useFormat } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { DayPicker } from './DayPicker';
import { SlotGrid, SlotGridSkeleton } from './SlotGrid';
import type { SlotSelection } from './useSlotSelection';

interface SlotCalendarProps {
  days: SlotDay[];
  selection: SlotSelection;
}

export function SlotCalendar({ days, selection }: SlotCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const navigation = useAppNavigation();
  const { date, slotStart, unavailableStart } = selection;

  if (!date || !days.some((day) => day.isAvailable)) {
    return (
      <EmptyState
        illustration="calendar"
        title={t('services.noSlots', { days: POLICY.bookingHorizonDays })}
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
          message={t('services.slotUnavailable', { time: formatTime(unavailableStart) })}
        />
      ) : null}
      <QueryState query={selection.slotsQuery} skeleton={<SlotGridSkeleton />}>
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
