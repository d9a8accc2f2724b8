import { useTranslation } from 'react-i18next';

export interface Formats {
  /** To a tenth, or a hundredth below one, as on a nutrition label. */
  amount: (value: number) => string;
  score: (value: number) => string;
  /** A calendar day, given as YYYY-MM-DD. */
  day: (day: string) => string;
  date: (instant: string | number) => string;
  longDate: (instant: string | number) => string;
  time: (instant: string | number) => string;
  dateAndTime: (instant: string | number) => string;
  compare: (one: string, other: string) => number;
}

/** The app is for Europe: day before month, and a 24-hour clock. */
const LOCALES: Record<string, string> = { en: 'en-GB', pt: 'pt-PT' };

function createFormats(language: string): Formats {
  const locale = LOCALES[language] ?? language;
  // Each formatter is slow to make, so it is made on first use.
  function dates(options: Intl.DateTimeFormatOptions): (instant: string | number) => string {
    let formatter: Intl.DateTimeFormat | undefined;
    return (instant) => (formatter ??= new Intl.DateTimeFormat(locale, options)).format(new Date(instant));
  }
  function numbers(options: Intl.NumberFormatOptions): (value: number) => string {
    let formatter: Intl.NumberFormat | undefined;
    return (value) => (formatter ??= new Intl.NumberFormat(locale, options)).format(value);
  }
  const date = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const time = { hour: '2-digit', minute: '2-digit' } as const;
  const [tenths, hundredths] = [numbers({ maximumFractionDigits: 1 }), numbers({ maximumFractionDigits: 2 })];
  let collator: Intl.Collator | undefined;

  return {
    amount: (value) =>
      value > 0 && value < 0.005 ? `< ${hundredths(0.01)}` : (value < 1 ? hundredths : tenths)(value),
    score: numbers({ minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    day: dates({ ...date, timeZone: 'UTC' }),
    date: dates(date),
    longDate: dates({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
    time: dates(time),
    dateAndTime: dates({ ...date, ...time }),
    compare: (one, other) => (collator ??= new Intl.Collator(locale, { numeric: true })).compare(one, other),
  };
}

const made = new Map<string, Formats>();

export function formatsFor(language: string): Formats {
  const formats = made.get(language) ?? createFormats(language);
  made.set(language, formats);
  return formats;
}

export function useFormats(): Formats {
  return formatsFor(useTranslation().i18n.language);
}
