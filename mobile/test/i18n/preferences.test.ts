jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

async function startApp({ deviceLanguages, storedValue }) {
  jest.resetModules();
  jest
    .requireMock('expo-localization')
    .getLocales.mockReturnValue(deviceLanguages.map((languageCode) => ({ languageCode })));
  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  if (storedValue) await storage.setItem('preferences', storedValue);
  const { i18n } = jest.requireActual('../../src/i18n');
  const { usePreferencesStatus, updatePreferences } = jest.requireActual(
    '../../src/stores/preferencesStore',
  );
  await new Promise((resolve) => usePreferencesStatus.subscribe(resolve));
  return { i18n, storage, updatePreferences };
}

it.each([
  [['de', 'fr', 'en'], 'fr'],
  [['zh'], 'zh'],
  [['de', null], 'en'],
])('starts a device with languages %j in %s', async (deviceLanguages, expectedLanguage) => {
  const { i18n } = await startApp({ deviceLanguages });
  expect(i18n.language).toBe(expectedLanguage);
});

it('restores the chosen language after a restart', async () => {
  const { storage, updatePreferences } = await startApp({ deviceLanguages: ['fr'] });
  updatePreferences({ language: 'bi' });

  const { i18n } = await startApp({
    deviceLanguages: ['fr'],
    storedValue: await storage.getItem('preferences'),
  });
  expect(i18n.t('common.today')).toBe('Tede');
});

it('starts with the device language when the stored preferences are corrupt', async () => {
  const { i18n } = await startApp({ deviceLanguages: ['fr'], storedValue: '{"state":' });
  expect(i18n.language).toBe('fr');
});
