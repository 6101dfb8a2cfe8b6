import {BINS_PER_BAR} from '../../../src/engine/beat/tracker/stateSpace';
import {getDotProduct} from '../../../src/engine/beat/tracker/vectors';
import {getSum} from '../../../src/utils/statistics';
import {listCreditedStates} from './stateCredits';

// Bounds the loss, so that an ambiguous annotation cannot dominate the fit.
const MIN_CREDIT = 0.01;
const BAR_LOSS_WEIGHT = 0.4;

/**
 * Returns one step's loss: the negative log of the expected credit under the
 * salience-weighted posterior, for the beat and again for the bar. Also returns
 * its gradient for each tempo's log salience, and adds that for each state's mass
 * to `massGradients`.
 */
export function computePosteriorLoss(
  {posterior, tempoScores},
  label,
  massGradients,
) {
  const {masses, tempoMasses} = posterior;
  const saliences = tempoScores.map(score => score.salience);
  const totalMass = getDotProduct(saliences, tempoMasses, 0);
  // Multiplying a mass by its tempo's scale gives a probability.
  const scales = saliences.map(salience => salience / totalMass);
  const salienceGradients = saliences.map(() => 0);
  let loss = 0;
  let normalizerGradient = 0;

  function addTerm(weight, states) {
    const expectedCredit = getSum(
      states.map(
        ({tempoIndex, stateIndex, credit}) =>
          credit * scales[tempoIndex] * masses[stateIndex],
      ),
    );
    const creditGradient = -weight / (expectedCredit + MIN_CREDIT);
    loss -= weight * Math.log(expectedCredit + MIN_CREDIT);
    normalizerGradient -= creditGradient * expectedCredit;
    states.forEach(({tempoIndex, stateIndex, credit}) => {
      const gradient = creditGradient * credit * scales[tempoIndex];
      massGradients[stateIndex] += gradient;
      salienceGradients[tempoIndex] += gradient * masses[stateIndex];
    });
  }

  const creditedStates = listCreditedStates(label);
  addTerm(1, creditedStates);
  addTerm(
    label.cycleLength > 1 ? BAR_LOSS_WEIGHT : 0,
    creditedStates.filter(state => state.isBarCorrect),
  );
  scales.forEach((scale, tempoIndex) => {
    const gradient = normalizerGradient * scale;
    salienceGradients[tempoIndex] += gradient * tempoMasses[tempoIndex];
    for (let bin = 0; bin < BINS_PER_BAR; bin++) {
      massGradients[tempoIndex * BINS_PER_BAR + bin] += gradient;
    }
  });
  return {loss, salienceGradients};
}
