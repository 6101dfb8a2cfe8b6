import Alea from 'alea';
import {createOnsetFeatures} from './onsetFeatures';
import {BAND_COUNT, PITCH_COUNT} from './spectra';

function getLastInputs(gain) {
  const random = new Alea('spectra');
  const drawMagnitudes = length => Array.from({length}, () => gain * random());
  const spectra = Array.from({length: 20}, () => ({
    bands: drawMagnitudes(BAND_COUNT),
    pitches: drawMagnitudes(PITCH_COUNT),
  }));
  return spectra.map(createOnsetFeatures()).at(-1).inputs;
}

test('returns the same inputs at any gain', () => {
  expect(getLastInputs(1000)).toEqual(
    getLastInputs(0.01).map(input => expect.closeTo(input, 5)),
  );
});
