/** A failure that the developer can correct. Its message is one sentence, and is printed without a stack trace. */
export class ScriptError extends Error {
  override readonly name = 'ScriptError';
}

export const runScript = (operation: () => Promise<void>): void => {
  operation().catch((error: unknown) => {
    console.error(error instanceof ScriptError ? error.message : error);
    process.exitCode = 1;
  });
};
