/** Runs a command's work. A failure is one message and exit code 1, not a stack trace. */
export function runCommand(work: () => Promise<void>): void {
  work().catch((error: NodeJS.ErrnoException) => {
    // Failing to connect to each of a host's addresses gives a code and no message.
    console.error(error.message || error.code);
    process.exit(1);
  });
}
