import { createI18n } from '../../src/presentation/i18n/create-i18n';

it('formats a count in the locale of the phone', () => {
  expect(createI18n('de-DE').t('common.itemCount', { count: 12_345 })).toBe('12.345 items');
});

it.each([
  ['fr-FR', 0, '0 items'],
  ['ja-JP', 1, '1 item'],
  ['pl-PL', 3, '3 items'],
])('applies English plural rules to English text in %s', (locale, count, expectedText) => {
  expect(createI18n(locale).t('common.itemCount', { count })).toBe(expectedText);
});
