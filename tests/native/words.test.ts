import { translator } from '@keystand/shared';

test.each(['en', 'es'])('plurals in %s are chosen without Intl.PluralRules', (language) => {
  const t = translator(language);
  expect(Intl.PluralRules).toBeUndefined();

  for (const [count, form] of [
    [0, 'other'],
    [1, 'one'],
    [2, 'other'],
  ]) {
    expect(t('settings.unsent', { count, returnDetails: true }).exactUsedKey).toBe(`settings.unsent_${form}`);
  }
});
