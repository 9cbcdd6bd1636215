import {spawn, SpawnOptions} from 'node:child_process';

import {ScriptError} from 'dev/scripts/support/runScript';

interface CommandOptions extends Pick<SpawnOptions, 'signal' | 'stdio'> {
  /** Added to the environment of this process. */
  env?: Record<string, string>;
}

/** Shares the terminal with the command. An abort through `options.signal` terminates it and is not a failure. */
export const runCommand = (command: string, commandArguments: string[], options: CommandOptions = {}): Promise<void> =>
  new Promise((resolve, reject) => {
    spawn(command, commandArguments, {stdio: 'inherit', ...options, env: {...process.env, ...options.env}})
      .on('error', error => {
        if (!options.signal?.aborted) {
          reject(new ScriptError(`Cannot run ${command} (${error.message}): install it and add it to PATH.`));
        }
      })
      .on('close', (exitCode, signalName) => {
        if (exitCode === 0 || options.signal?.aborted) {
          resolve();
        } else {
          reject(new ScriptError(`${command} ${commandArguments[0]} exited with ${exitCode ?? signalName}.`));
        }
      });
  });

/** Runs in the project root, so that relative paths in environment variables start there. */
export const runCargo = (subcommand: string, cargoArguments: string[], options?: CommandOptions): Promise<void> =>
  runCommand('cargo', [subcommand, '--manifest-path', 'server/Cargo.toml', ...cargoArguments], options);
