/**
 * In order, one per format version after the first. Each takes the stored records as
 * {key: JSON text} and returns the keys to rewrite. They are written in one transaction with
 * the new version, so a migration counts as done only once it has succeeded.
 */
export const MIGRATIONS = [];
