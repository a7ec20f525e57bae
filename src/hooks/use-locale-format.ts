import type { ProfileResponse } from '@/api/generated';
import { i18n } from '@/lib/i18n';
import { createLocaleFormat, type LocaleFormat } from '@/lib/locale-format';
import { useCurrentUser } from '@/stores/session-store';

// Intl constructors are slow on Hermes, so list rows share one set of formatters.
const formatCache: Record<string, LocaleFormat> = {};

function getLocaleFormat({ language, businessUnit: { country, currency } }: ProfileResponse): LocaleFormat {
  const locale = `${language.slice(0, 2)}-${country}`;
  return (formatCache[`${locale} ${currency}`] ??= createLocaleFormat(
    i18n.getFixedT(language),
    locale,
    currency,
  ));
}

/** Formatters for the user's language in their business unit's country, such as `es-MX`. */
export function useLocaleFormat(): LocaleFormat {
  return getLocaleFormat(useCurrentUser());
}
