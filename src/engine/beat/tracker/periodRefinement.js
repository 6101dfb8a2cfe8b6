import {BEATS_PER_BAR} from '../../../constants/meter';
import {getSum} from '../../../utils/statistics';
import {TEMPO_RATIO} from './stateSpace';

/**
 * Refines `periodHops`, which the tempo grid biases by up to 1.4%, to the
 * autocorrelation's peak near one bar, by parabolic interpolation. Without such
 * a peak it returns `periodHops`.
 */
export function refinePeriod(periodHops, autocorrelations) {
  const getCorrelation = lag =>
    getSum(autocorrelations.map(({correlations}) => correlations[lag] ?? 0));
  const barHops = BEATS_PER_BAR * periodHops;
  let peakLag = Math.floor(barHops / TEMPO_RATIO);
  for (let lag = peakLag + 1; lag <= barHops * TEMPO_RATIO; lag++) {
    if (getCorrelation(lag) > getCorrelation(peakLag)) {
      peakLag = lag;
    }
  }

  const rise = getCorrelation(peakLag) - getCorrelation(peakLag - 1);
  const fall = getCorrelation(peakLag) - getCorrelation(peakLag + 1);
  if (rise <= 0 || fall <= 0) {
    return periodHops;
  }
  return (peakLag + (rise - fall) / (2 * (rise + fall))) / BEATS_PER_BAR;
}
