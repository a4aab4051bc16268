import type { Translate } from '../../domain/translate';
import { createI18n } from './create-i18n';

export function createTranslate(): Translate {
  const { t } = createI18n();
  return (key, values = {}) => t(key, values);
}
