import "./intl-polyfills";

const DAY_MS = 86_400_000;
const DAYS_PER_WEEK = 7;
const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

/** Constructing an Intl formatter takes milliseconds on Hermes, so each is built once. */
function memoizeByLanguage<T>(create: (language: string) => T): (language: string) => T {
  const formatters = new Map<string, T>();
  return (language) => {
    const formatter = formatters.get(language) ?? create(language);
    formatters.set(language, formatter);
    return formatter;
  };
}

const getDateFormat = memoizeByLanguage(
  (language) =>
    // In UTC, because a cached formatter would keep a time zone that the user has left.
    new Intl.DateTimeFormat(language === "en" ? "en-GB" : language, {
      day: "numeric",
      month: "long",
      year: "numeric",
      timeZone: "UTC",
    }),
);
const getRelativeTimeFormat = memoizeByLanguage(
  (language) => new Intl.RelativeTimeFormat(language, { numeric: "auto" }),
);
const getListFormat = memoizeByLanguage((language) => new Intl.ListFormat(language));
const getNumberFormat = memoizeByLanguage((language) => new Intl.NumberFormat(language));

/** Returns midnight UTC of the local calendar day of `date`. */
function getCalendarDayMs(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
}

/** Formats the local calendar day of `date`, with the month spelt out for speech. */
export function formatDate(date: Date, language: string): string {
  return getDateFormat(language).format(getCalendarDayMs(date));
}

/** Formats a `YYYY-MM-DD` date, which is the same day in every time zone. */
export function formatCalendarDate(isoDate: string, language: string): string {
  return getDateFormat(language).format(new Date(isoDate));
}

/** Formats the calendar days from `date` to `now`: "today", "3 days ago", "2 months ago". */
export function formatRelativeDate(date: Date, now: Date, language: string): string {
  const dayCount = Math.max(0, (getCalendarDayMs(now) - getCalendarDayMs(date)) / DAY_MS);
  const format = getRelativeTimeFormat(language);
  // Each unit starts at two, since "last month" names a calendar month and not 30 days.
  if (dayCount < 2 * DAYS_PER_WEEK) return format.format(-dayCount, "day");
  if (dayCount < 2 * DAYS_PER_MONTH) {
    return format.format(-Math.floor(dayCount / DAYS_PER_WEEK), "week");
  }
  if (dayCount < 2 * DAYS_PER_YEAR) {
    return format.format(-Math.floor(dayCount / DAYS_PER_MONTH), "month");
  }
  return format.format(-Math.floor(dayCount / DAYS_PER_YEAR), "year");
}

/** Joins items as a conjunction: "milk, eggs, and soy". */
export function formatList(items: readonly string[], language: string): string {
  return getListFormat(language).format(items);
}

export function formatNumber(value: number, language: string): string {
  return getNumberFormat(language).format(value);
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
