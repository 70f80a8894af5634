import withAsyncStorageLimit from './withAsyncStorageLimit';

test("replaces the database limit in Android's Gradle properties", async () => {
  const key = 'AsyncStorage_db_size_in_MB';
  const config = withAsyncStorageLimit({ name: 'Evenkeel', slug: 'evenkeel' });

  const { modResults } = await config.mods.android.gradleProperties({
    modRequest: {},
    modResults: [{ type: 'property', key, value: '6' }],
  });

  expect(modResults).toEqual([{ type: 'property', key, value: '192' }]);
});
