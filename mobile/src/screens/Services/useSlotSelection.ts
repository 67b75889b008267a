import type { UseQueryResult } from '@tanstack/react-query';
import { getVanuatuDate, type Slot, type SlotDay } from '@wantaem/domain';
import { useState } from 'react';
import { useSlotDaysQuery, useSlotsQuery } from '../../api/queries/services';

export interface SlotSelection {
  daysQuery: UseQueryResult<SlotDay[]>;
  slotsQuery: UseQueryResult<Slot[]>;
  /** Defaults to the first available day. */
  date: string | undefined;
  /** The selected start, while the loaded slots list it as available. */
  slotStart: string | undefined;
  /** The selected start, once it was taken, has passed or no longer fits the hours. */
  unavailableStart: string | undefined;
  selectDate: (date: string) => void;
  selectSlot: (start: string) => void;
}

export function useSlotSelection(offerId: string, hours: number): SlotSelection {
  const [selection, setSelection] = useState<{ date?: string; start?: string }>({});
  const daysQuery = useSlotDaysQuery(offerId, hours);
  const date = selection.date ?? daysQuery.data?.find((day) => day.isAvailable)?.date;
  const slotsQuery = useSlotsQuery(offerId, date, hours);
  const slot = slotsQuery.data?.find(
    ({ start, isAvailable }) => isAvailable && start === selection.start,
  );

  return {
    daysQuery,
    slotsQuery,
    date,
    slotStart: slot?.start,
    unavailableStart: slotsQuery.data?.length && !slot ? selection.start : undefined,
    selectDate: (newDate) => {
      if (newDate !== date) setSelection({ date: newDate });
    },
    selectSlot: (start) => setSelection({ date: getVanuatuDate(start), start }),
  };
}
