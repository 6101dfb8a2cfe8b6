import {formatCount} from '../../../../utils/text';

function describeRejoin([firstName, ...otherNames]) {
  if (otherNames.length === 0) {
    return `${firstName} rejoins when it's back.`;
  }
  const others =
    otherNames.length === 1 ? otherNames[0] : `${otherNames.length} others`;
  return `${firstName} and ${others} rejoin when they're back.`;
}

/**
 * Returns `{title, description}`, or null when all `lightCount` lights respond.
 * @param {string[]} unresponsiveNames
 */
export function getWarningText(unresponsiveNames, lightCount) {
  if (lightCount === 0) {
    return {
      title: 'No lights selected',
      description: 'Choose some to join the show.',
    };
  }
  if (unresponsiveNames.length === 0) {
    return null;
  }
  const title = `${formatCount(unresponsiveNames.length, 'light')} not responding`;
  if (unresponsiveNames.length < lightCount) {
    return {title, description: describeRejoin(unresponsiveNames)};
  }
  return {
    title: lightCount > 2 ? `All ${title}` : title,
    description: 'Check the power and your Wi-Fi.',
  };
}
