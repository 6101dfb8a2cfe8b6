import {loadRuntime} from '../../../dev/testing/loadRuntime';
import {selectModeLightIds} from '../selectors/lights';
import {setModeLightsEnabled} from './lights';

test('setModeLightsEnabled keeps an id that is absent from the light list', async () => {
  const {store} = await loadRuntime({
    modeSettings: {byModeId: {campfire: {lightIds: ['absent']}}},
  });

  store.dispatch(
    setModeLightsEnabled({
      modeId: 'campfire',
      lightIds: ['sofa'],
      enabled: true,
    }),
  );

  expect(selectModeLightIds(store.getState(), 'campfire')).toEqual([
    'absent',
    'sofa',
  ]);
});
