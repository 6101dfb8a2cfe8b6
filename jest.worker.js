// Jest kills a worker that takes over 500 ms to exit, and V8 needs longer to
// free a large heap. `process.exit` skips that step. A leaked timer or socket
// prevents `beforeExit`, so Jest still reports it.
if (process.env.JEST_WORKER_ID) {
  process.once('beforeExit', () => process.exit());
}
