import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { parseConfig, type Config } from '@crosspaws/functions/config';
import { createServerContext } from '@crosspaws/functions/core/context';
import { OperatorError } from '@crosspaws/functions/operator/operator-error';
import { parseCommand } from '@crosspaws/functions/operator/parse-command';
import { createProductionServices } from '@crosspaws/functions/production-services';
import { initializeApp } from 'firebase-admin/app';
import { FUNCTIONS_DIRECTORY, FUNCTIONS_OUTPUT_DIRECTORY } from './paths';
import { CommandError, runCommand } from './run-command';

const REGIONS_DIRECTORY = join(FUNCTIONS_OUTPUT_DIRECTORY, 'regions');

function loadConfig(settingsPath: string): Config {
  if (!existsSync(settingsPath)) throw new CommandError(`${settingsPath} does not exist`);
  // The file takes precedence, so that a variable left in the shell cannot select another bucket.
  const environment = { ...process.env, ...parseEnv(readFileSync(settingsPath, 'utf8')) };
  try {
    return parseConfig(environment);
  } catch (cause) {
    throw new CommandError(`${String(cause)}\nSee docs/operations.md.`, { cause });
  }
}

/** Uses the deployed settings, the secrets in the environment and Application Default Credentials. */
function connectToProject(projectId: string) {
  const config = loadConfig(join(FUNCTIONS_DIRECTORY, `.env.${projectId}`));
  if (!existsSync(REGIONS_DIRECTORY)) {
    throw new CommandError('Run `npm run build -- functions` first');
  }
  initializeApp({ projectId });
  return {
    context: createServerContext(createProductionServices(config, REGIONS_DIRECTORY)),
    deployment: {
      functionsUrl: `https://us-central1-${projectId}.cloudfunctions.net`,
      pushGatewayUrl: config.PUSH_GATEWAY_URL,
    },
  };
}

runCommand(async () => {
  const [projectId, ...commandArguments] = process.argv.slice(2);
  try {
    const command = parseCommand(commandArguments);
    const { context, deployment } = connectToProject(projectId);
    console.log(await command(context, deployment));
  } catch (error) {
    throw error instanceof OperatorError ? new CommandError(error.message) : error;
  }
});
