export const compareNewestFirst = (first, second) =>
  second.createdAt - first.createdAt;

/** Stable partition: the `items` that satisfy `isMatch`, then the others. */
export const sortMatchesFirst = (items, isMatch) => [
  ...items.filter(isMatch),
  ...items.filter(item => !isMatch(item)),
];
