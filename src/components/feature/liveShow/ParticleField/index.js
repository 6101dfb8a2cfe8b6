import alea from 'alea';
import {memo} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {useLoopProgress} from '../../../../hooks/useLoopProgress';
import {selectLatestMode} from '../../../../stores/selectors/session';
import {interpolateLinear} from '../../../../utils/math';
import styles from './style';

// `phase` is the offset into the loop. A distant layer is smaller and slower.
const LAYERS = [
  {phase: 0, scale: 1},
  {phase: 0.25, scale: 0.7},
  {phase: 0.5, scale: 1.15},
  {phase: 0.75, scale: 0.85},
];

function createParticleStyles({particleCount, area, travel}, {phase, scale}) {
  const getRandom = alea(phase);
  const rotate = `${Math.atan2(-travel.x, travel.y)}rad`;
  // One particle in each column of the area, so that none cluster.
  return Array.from({length: particleCount}, (_value, index) => ({
    left: `${area.left + (area.width * (index + getRandom())) / particleCount}%`,
    top: `${area.top + area.height * getRandom()}%`,
    transform: [
      {rotate},
      {scale: scale * interpolateLinear(0.6, 1, getRandom())},
    ],
  }));
}

const ParticleLayer = memo(({effect, layer, progress}) => {
  const {travel, swayDistance, particleStyle} = effect;
  const animatedStyle = useAnimatedStyle(() => {
    const position = (progress.get() + layer.phase) % 1;
    const distance = position * layer.scale;
    const sway = Math.sin(2 * Math.PI * (position + layer.phase));
    return {
      opacity: Math.sin(Math.PI * position),
      transform: [
        {translateX: travel.x * distance + swayDistance * sway},
        {translateY: travel.y * distance},
      ],
    };
  });

  return (
    <Animated.View style={[styles.layer, animatedStyle]}>
      {createParticleStyles(effect, layer).map((style, index) => (
        <View key={index} style={[styles.particle, particleStyle, style]} />
      ))}
    </Animated.View>
  );
});

/**
 * Draws `effect`, which is one of PARTICLE_EFFECTS. Particles are static
 * children of four animated layers, so their number adds no animated node.
 */
const ParticleField = ({effect}) => {
  const speed = useSelector(state => selectLatestMode(state).speed);
  const progress = useLoopProgress(effect.durationMs / Math.sqrt(speed));
  return LAYERS.map(layer => (
    <ParticleLayer
      key={layer.phase}
      effect={effect}
      layer={layer}
      progress={progress}
    />
  ));
};

export default ParticleField;
