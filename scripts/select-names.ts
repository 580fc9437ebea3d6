import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { CommandError } from './run-command';

/** The names, without `suffix`, of the files in `directory` that end with `suffix`. */
export function listModuleNames(directory: string, suffix = '.ts'): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(suffix))
    .map((fileName) => basename(fileName, suffix));
}

/** Validates command-line arguments. Empty `requestedNames` selects all of `knownNames`. */
export function selectNames(
  kind: string,
  requestedNames: string[],
  knownNames: string[],
): string[] {
  const unknownName = requestedNames.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new CommandError(
      `Unknown ${kind} "${unknownName}". Expected one of: ${knownNames.join(', ')}.`,
    );
  }
  return requestedNames.length > 0 ? requestedNames : knownNames;
}
