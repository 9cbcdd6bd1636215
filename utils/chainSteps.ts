type Step<Arguments extends unknown[]> = (...stepArguments: Arguments) => Promise<unknown>;

/** The result runs `steps` in order, continues after a rejection, and then rejects with the first error. */
export const chainSteps =
  <Arguments extends unknown[]>(steps: Step<Arguments>[]): Step<Arguments> =>
  async (...stepArguments) => {
    const errors: unknown[] = [];
    for (const runStep of steps) {
      await runStep(...stepArguments).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  };
