import * as en from './en';
import * as ko from './ko';

/**
 * Each Korean namespace is typed as its English one, so a missing key fails the type check. That includes the
 * `_one` plural keys: Hermes has no Intl.PluralRules, and i18next then selects `_one` in every language.
 */
export const resources = { en, ko: ko satisfies typeof en };
