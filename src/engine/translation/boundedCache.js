/** Remembers the results for the `size` most recently used keys. */
export const boundedCache = size => {
  const results = new Map();
  return (key, compute) => {
    const result = results.has(key) ? results.get(key) : compute();
    results.delete(key);
    results.set(key, result);
    if (results.size > size) {
      results.delete(results.keys().next().value);
    }
    return result;
  };
};
