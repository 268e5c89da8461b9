import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import type { Locale } from '../locale/locale';

const WAIT_FORMATS = {
  en: { unknownWait: 'later', dateLocale: enUS },
  ko: { unknownWait: '잠시 후', dateLocale: ko },
};

/** Returns a phrase such as "in 12 minutes", rounded up. */
export function formatWait(waitSeconds: number | undefined, locale: Locale): string {
  const { unknownWait, dateLocale } = WAIT_FORMATS[locale];
  if (!waitSeconds) return unknownWait;
  return formatDistanceStrict(waitSeconds * 1000, 0, { locale: dateLocale, addSuffix: true, roundingMethod: 'ceil' });
}
