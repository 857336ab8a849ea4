import { getPercentage } from "./percentage";

test.each([
  [0, 18, 0],
  [13, 18, 72],
  [1, 500, 1],
  [499, 500, 99],
  [500, 500, 100],
])("%i of %i is %i%%", (count, totalCount, expectedPercentage) => {
  expect(getPercentage(count, totalCount)).toBe(expectedPercentage);
});
