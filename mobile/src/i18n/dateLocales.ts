import type { Language } from '@wantaem/domain';
import dayjs from 'dayjs';
import bislama from 'dayjs/locale/bi';
import 'dayjs/locale/fr';
import 'dayjs/locale/zh';
import updateLocale from 'dayjs/plugin/updateLocale';

dayjs.extend(updateLocale);

// Aligns two Day.js spellings with the rest of the app's Bislama.
dayjs.updateLocale('bi', {
  weekdays: bislama.weekdays?.map((name) => name.replace('Sarade', 'Sarede')),
  monthsShort: bislama.monthsShort?.map((name) => name.replace('Mai', 'Mei')),
});

const DAY_FIRST_PATTERNS = {
  dayMonth: 'D MMMM',
  dayMonthYear: 'D MMMM YYYY',
  weekdayDayMonth: 'dddd D MMMM',
  dateTime: 'D MMM YYYY, HH:mm',
};

export const DATE_PATTERNS: Record<Language, typeof DAY_FIRST_PATTERNS> = {
  en: DAY_FIRST_PATTERNS,
  bi: DAY_FIRST_PATTERNS,
  fr: DAY_FIRST_PATTERNS,
  zh: {
    dayMonth: 'M月D日',
    dayMonthYear: 'YYYY年M月D日',
    weekdayDayMonth: 'M月D日 dddd',
    dateTime: 'YYYY年M月D日 HH:mm',
  },
};
