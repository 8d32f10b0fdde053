// Explains a list of values as a mix of given patterns.

export const dot = (a, b) => {
  let sum = 0;
  for (let i = 0, count = a.length; i < count; i++) {
    sum += a[i] * b[i];
  }
  return sum;
};

const takeAway = (values, amount, pattern) => {
  for (let i = 0, count = values.length; i < count; i++) {
    values[i] -= amount * pattern[i];
  }
};

export const centred = values => {
  let sum = 0;
  const count = values.length;
  for (let i = 0; i < count; i++) {
    sum += values[i];
  }
  const mean = sum / count;
  for (let i = 0; i < count; i++) {
    values[i] -= mean;
  }
  return values;
};

/**
 * Gives a function that takes the best mix of `patterns` out of centred values, in place, and
 * returns how much of each it took. The patterns are made orthonormal once (Gram-Schmidt).
 */
export const createFitter = patterns => {
  const axes = [];
  const partsOf = values =>
    axes.map(axis => {
      const part = dot(values, axis);
      takeAway(values, part, axis);
      return part;
    });
  const triangle = patterns.map(pattern => {
    const rest = centred(pattern.slice());
    const parts = partsOf(rest);
    const length = Math.sqrt(dot(rest, rest) + 1e-3);
    takeAway(rest, 1 - 1 / length, rest);
    axes.push(rest);
    return [...parts, length];
  });

  return values => {
    const amounts = partsOf(values);
    for (let i = axes.length - 1; i >= 0; i--) {
      amounts[i] /= triangle[i][i];
      for (let j = 0; j < i; j++) {
        amounts[j] -= amounts[i] * triangle[i][j];
      }
    }
    return amounts;
  };
};
