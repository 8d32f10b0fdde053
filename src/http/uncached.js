// A header, since React Native's fetch evades the cache with a query parameter that v2 refuses.
export const UNCACHED = {headers: {'Cache-Control': 'no-cache, no-store'}};
