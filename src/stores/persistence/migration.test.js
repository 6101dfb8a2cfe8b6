import {serializeSlice} from '../../../dev/seeds/storedItems';
// The bytes that the store of commit 1cef795 wrote. Never edit or regenerate them.
import VERSION_1_ITEMS from '../../../dev/seeds/storedItemsVersion1.json';
import {loadRuntime} from '../../../dev/testing/loadRuntime';

const SLICE_NAMES = Object.keys(VERSION_1_ITEMS).map(key =>
  key.replace('persist:', ''),
);
const RETIRED_FIELDS = ['kind', 'presetKey'];

function parseVersion1Slice(name) {
  const {_persist, ...fields} = JSON.parse(VERSION_1_ITEMS[`persist:${name}`]);
  const omitRetiredField = (key, value) =>
    RETIRED_FIELDS.includes(key) ? undefined : value;
  return Object.fromEntries(
    Object.entries(fields).map(([key, json]) => [
      key,
      JSON.parse(json, omitRetiredField),
    ]),
  );
}

// Offline and with no lights, so that the receipt and the snapshots stay pending.
const loadVersion1 = storageOptions =>
  loadRuntime(
    {},
    {
      storage: {items: VERSION_1_ITEMS, ...storageOptions},
      network: {state: 'offline'},
      lights: {lights: []},
    },
  );

afterEach(() => jest.clearAllTimers());

describe.each(SLICE_NAMES)('the version 1 slice "%s"', name => {
  test('loads every value', async () => {
    const {store} = await loadVersion1();

    expect(store.getState()[name]).toMatchObject(parseVersion1Slice(name));
  });

  test('keeps every value at the next launch', async () => {
    const {services} = await loadVersion1();

    const {store} = await loadVersion1({items: services.storage.getItems()});

    expect(store.getState()[name]).toMatchObject(parseVersion1Slice(name));
  });
});

test('rewrites every item as version 2', async () => {
  const {services} = await loadVersion1();

  const versions = Object.values(services.storage.getItems()).map(
    text => JSON.parse(JSON.parse(text)._persist).version,
  );

  expect(new Set(versions)).toEqual(new Set([2]));
});

test('needs no repair', async () => {
  const {services} = await loadVersion1();

  expect(services.logger.entries).toEqual([]);
});

test('keeps the version 1 items when writes fail', async () => {
  const {services} = await loadVersion1({isWriteFailing: true});

  expect(services.storage.getItems()).toEqual(VERSION_1_ITEMS);
});

test('gives an absent field its default without a repair', async () => {
  const items = {'persist:calibration': serializeSlice({latencyMs: 20})};

  const {store, services} = await loadRuntime({}, {storage: {items}});

  expect(store.getState().calibration).toMatchObject({
    latencyMs: 20,
    micGain: 1,
  });
  expect(services.logger.entries).toEqual([]);
});
