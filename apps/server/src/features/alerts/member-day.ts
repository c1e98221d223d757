import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const DATE = 'YYYY-MM-DD';
const DIGEST_TIME = '08:00';

/** The date on a member's own calendar. */
export const dayOf = (moment: Date, timeZone: string) => dayjs(moment).tz(timeZone).format(DATE);

export function nextMorning(moment: Date, timeZone: string) {
  // By the calendar, since a day may have 23 or 25 hours.
  const day = dayjs.utc(dayOf(moment, timeZone)).add(1, 'day').format(DATE);
  return { day, at: dayjs.tz(`${day} ${DIGEST_TIME}`, timeZone).toDate() };
}
