export const compareNewestFirst = (first, second) =>
  second.createdAt - first.createdAt;
