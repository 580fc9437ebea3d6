/** A problem that the person running a command can fix. Its message needs no stack trace. */
export class CommandError extends Error {}

/** Runs the `main` function of an npm script, and exits with status 1 when it fails. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof CommandError ? error.message : error);
    process.exit(1);
  });
}
