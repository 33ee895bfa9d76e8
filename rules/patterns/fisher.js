const choose = (n, k) => {
  let ways = 1;
  for (let step = 1; step <= k; step++) ways *= (n - k + step) / step;
  return ways;
};

/**
 * Fisher's exact test, one-sided: how often chance alone would put at least `count` of all the
 * regrets in a group of `total`, beside others with `otherCount` of `otherTotal`.
 */
export const chanceOf = ({ count, total, otherCount, otherTotal }) => {
  const regrets = count + otherCount;
  let ways = 0;
  for (let inside = count; inside <= Math.min(total, regrets); inside++) {
    ways += choose(total, inside) * choose(otherTotal, regrets - inside);
  }
  return ways / choose(total + otherTotal, regrets);
};
