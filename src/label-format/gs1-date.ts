const DATE_PATTERN = /^(\d\d)(\d\d)(\d\d)$/;

/**
 * Converts GS1's `YYMMDD` to `YYYY-MM-DD`, or returns null for a date that does not exist. Day `00`
 * is the last day of the month. The year is always 20YY: no Digital Link was printed before 2018.
 */
export function parseGs1Date(text: string): string | null {
  const match = DATE_PATTERN.exec(text);
  if (match === null) return null;
  const [, shortYear, month, day] = match;
  if (month < "01" || month > "12") return null;
  const year = 2000 + Number(shortYear);
  const lastDay = new Date(Date.UTC(year, Number(month), 0)).getUTCDate();
  if (Number(day) > lastDay) return null;
  return `${year}-${month}-${day === "00" ? lastDay : day}`;
}
