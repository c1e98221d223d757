/** Ctrl-C reaches both the launcher and the server, so a signal may well arrive twice. */
export function stopOnSignal(stop: () => Promise<void>) {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0));
    });
  }
}
