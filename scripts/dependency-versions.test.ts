import { groupBy, uniq } from 'es-toolkit';
import functionsPackage from '../apps/functions/package.json';
import mobilePackage from '../apps/mobile/package.json';
import rootPackage from '../package.json';
import domainPackage from '../packages/domain/package.json';
import routingPackage from '../packages/routing/package.json';

// With two versions, npm installs two copies, and a test would mock the one that the app ignores.
test('declares one version of each dependency', () => {
  const declarations = [
    rootPackage.devDependencies,
    functionsPackage.dependencies,
    mobilePackage.dependencies,
    domainPackage.dependencies,
    routingPackage.dependencies,
  ].flatMap((dependencies) => Object.entries(dependencies));

  const conflicts = Object.values(groupBy(declarations, ([name]) => name)).filter(
    (group) => uniq(group.map(([, version]) => version)).length > 1,
  );

  expect(conflicts).toEqual([]);
});
