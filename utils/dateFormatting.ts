const DATE_STYLES = {
  runStart: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
  fullDate: { day: 'numeric', month: 'long', year: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
  weekdayInitial: { weekday: 'narrow' },
  weekday: { weekday: 'short' },
  day: { day: 'numeric', month: 'short' },
  month: { month: 'short' },
  shortMonthAndYear: { month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** On Hermes, creating a formatter is a slow native call, so each is created once. */
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatLocalDate(epochMs: number, style: DateStyle, languageTag: string): string {
  // A formatter keeps the time zone in which it was created.
  const cacheKey = `${languageTag} ${style} ${new Date().getTimezoneOffset()}`;
  const formatter =
    formatters.get(cacheKey) ?? new Intl.DateTimeFormat(languageTag, DATE_STYLES[style]);
  formatters.set(cacheKey, formatter);
  return formatter.format(epochMs);
}

export function formatRunDate(startedAt: string, languageTag: string): string {
  return formatLocalDate(Date.parse(startedAt), 'runStart', languageTag);
}
