const TIMESTAMP_PATTERN =
  /^(\d{4})[-/](\d\d?)[-/](\d\d?)(?:[T ](\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?)? ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?$/i;

/** Returns a year-first date or time as `YYYY-MM-DDThh:mm:ssZ`, or null. No offset means UTC. */
export function parseTimestamp(text: string): string | null {
  const match = TIMESTAMP_PATTERN.exec(text.trim());
  if (match === null) return null;
  const [year, month, day, hour, minute, second, , offsetHours, offsetMinutes] = match
    .slice(1)
    .map((field) => Number(field ?? 0));
  const date = new Date(Date.UTC(year, month - 1, day, hour, minute, second));
  if (date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day) return null;
  const offsetMs = (match[7] === "-" ? -1 : 1) * (offsetHours * 60 + offsetMinutes) * 60_000;
  return new Date(date.getTime() - offsetMs).toISOString().replace(".000Z", "Z");
}
