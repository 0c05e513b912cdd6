/** A failure that the developer can fix from its message alone, so no stack trace is printed. */
export class CommandError extends Error {}

const INTERRUPTED_EXIT_CODE = 130;

/**
 * Runs a command-line entry point. `signal` aborts on Ctrl-C or termination, and `main` is then
 * expected to release its resources and return. Its result is the exit code.
 */
export function runCommand(main: (signal: AbortSignal) => Promise<number | void>): void {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }
  main(controller.signal).then(
    exitCode => process.exit(exitCode ?? 0),
    (error: unknown) => {
      if (controller.signal.aborted) {
        process.exit(INTERRUPTED_EXIT_CODE);
      }
      console.error(error instanceof CommandError ? error.message : error);
      process.exit(1);
    },
  );
}
