import { parseCommand } from '@crosspaws/functions/operator/parse-command';
import { getDevServerUrl, getFunctionsUrl } from '../../dev/backend/addresses';
import { backendAddresses } from './backend-addresses';
import { createTestContext } from './server-context';

export async function runOperatorCommand(
  commandArguments: string[],
  context = createTestContext(),
) {
  return parseCommand(commandArguments)(context, {
    functionsUrl: getFunctionsUrl(backendAddresses),
    pushGatewayUrl: `${getDevServerUrl(backendAddresses)}/pushes`,
  });
}
