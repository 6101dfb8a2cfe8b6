const padToTwoDigits = value => String(value).padStart(2, '0');

/** Formats a duration as m:ss, or as h:mm:ss from one hour. Rounds up. */
export function formatCountdown(remainingMs) {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  if (hours === 0) {
    return `${minutes}:${seconds}`;
  }
  return `${hours}:${padToTwoDigits(minutes)}:${seconds}`;
}
