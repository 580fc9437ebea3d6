import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { listModuleNames, selectNames } from '../../scripts/select-names';
import type { Scenario } from './scenario';

const SCENARIOS_DIRECTORY = join(__dirname, 'scenarios');

export interface FeatureScenario {
  feature: string;
  scenario: Scenario;
}

async function loadScenarios(selector: string): Promise<FeatureScenario[]> {
  const [requestedFeature, ...requestedNames] = selector.split('/');
  const [feature] = selectNames(
    'feature',
    [requestedFeature],
    listModuleNames(SCENARIOS_DIRECTORY),
  );
  const moduleUrl = pathToFileURL(join(SCENARIOS_DIRECTORY, `${feature}.ts`));
  const { scenarios }: { scenarios: Scenario[] } = await import(moduleUrl.href);
  const knownNames = scenarios.map(({ name }) => name);
  const names = selectNames('scenario', requestedNames, knownNames);
  return scenarios
    .filter(({ name }) => names.includes(name))
    .map((scenario) => ({ feature, scenario }));
}

/** A selector is `<feature>` or `<feature>/<scenario>`. Empty `selectors` selects every scenario. */
export async function selectScenarios(selectors: string[]): Promise<FeatureScenario[]> {
  const allSelectors = selectors.length > 0 ? selectors : listModuleNames(SCENARIOS_DIRECTORY);
  return (await Promise.all(allSelectors.map(loadScenarios))).flat();
}
