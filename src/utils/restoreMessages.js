import {formatCount} from './text';

/** Returns the name of a single light, or else their number: "3 lights". */
export const describeLights = lights =>
  lights.length === 1 ? lights[0].name : formatCount(lights.length, 'light');

export function getUnrestoredMessage(lights) {
  const isSingle = lights.length === 1;
  return {
    title: `${describeLights(lights)} ${isSingle ? "isn't" : "aren't"} back to normal`,
    description: `We couldn't put ${isSingle ? 'it' : 'them'} back after your last show.`,
  };
}

export function getDimmedMessage(lights) {
  const isSingle = lights.length === 1;
  return {
    title: `${describeLights(lights)} ${isSingle ? 'is' : 'are'} still dimmed`,
    description: `Your sleep timer turned ${isSingle ? 'it' : 'them'} down. A light that is off will blink and stay off.`,
  };
}

export const getChangedMessage = lights =>
  `${describeLights(lights)} changed after the show, so we left ${lights.length === 1 ? 'it' : 'them'} alone.`;
