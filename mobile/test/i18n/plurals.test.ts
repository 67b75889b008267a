describe('on an engine without Intl.PluralRules', () => {
  const NativePluralRules = Intl.PluralRules;
  let i18n;

  beforeAll(() => {
    delete Intl.PluralRules;
    ({ i18n } = jest.requireActual('../../src/i18n'));
  });

  afterAll(() => {
    Intl.PluralRules = NativePluralRules;
  });

  it.each([
    ['en', ['0 items', '1 item', '2 items']],
    ['bi', ['0 samting', '1 samting', '2 samting']],
    ['fr', ['0 article', '1 article', '2 articles']],
    ['zh', ['0 件商品', '1 件商品', '2 件商品']],
  ])('selects the %s forms for counts 0, 1 and 2', (lng, expectedForms) => {
    expect([0, 1, 2].map((count) => i18n.t('common.itemCount', { lng, count }))).toEqual(
      expectedForms,
    );
  });
});
