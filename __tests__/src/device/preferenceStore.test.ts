import {
  getSettingPreference,
  loadPreferenceStore,
} from '../../../src/device/preferenceStore';

const FONT_SIZE = getSettingPreference('fontSize');
const DENSITY = getSettingPreference('density');

function createStorage(items = {}) {
  return {
    getAllItems: async () => ({ ...items }),
    setItem: async (key, value) => {
      items[key] = value;
    },
  };
}

test('a stored value survives a relaunch', async () => {
  const storage = createStorage();
  await (await loadPreferenceStore(storage)).setValue(FONT_SIZE, 20);

  expect((await loadPreferenceStore(storage)).getValue(FONT_SIZE)).toBe(20);
});

test.each(['{"truncated', '29', '12.5', '"large"', 'null'])(
  'the corrupt font size %s falls back without affecting other settings',
  async storedJson => {
    const store = await loadPreferenceStore(
      createStorage({
        [FONT_SIZE.key]: storedJson,
        [DENSITY.key]: '"compact"',
      }),
    );

    expect([store.getValue(FONT_SIZE), store.getValue(DENSITY)]).toEqual([
      15,
      'compact',
    ]);
  },
);

test('unreadable storage yields the defaults', async () => {
  const store = await loadPreferenceStore({
    getAllItems: () => Promise.reject(new Error('I/O error')),
  });

  expect(store.getValue(DENSITY)).toBe('comfortable');
});
