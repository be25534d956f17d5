/**
 * For every connection. A commit is on disk before it counts. The rest keeps a
 * first sync from writing the same index pages over and over.
 */
export const CONNECTION_PRAGMAS = `pragma journal_mode = wal; pragma synchronous = full;
  pragma cache_size = -32000; pragma temp_store = memory;
  pragma wal_autocheckpoint = 8000; pragma journal_size_limit = 4000000`;
