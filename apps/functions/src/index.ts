import { join } from 'node:path';
import { memoize } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { parseConfig, REQUIRED_SETTING_NAMES, SECRET_NAMES } from './config';
import { createFunctions } from './create-functions';
import { createProductionServices } from './production-services';

const getServices = memoize(() =>
  createProductionServices(parseConfig(process.env), join(__dirname, 'regions')),
);

// Declared values make `firebase deploy` ask for any that is missing.
for (const name of REQUIRED_SETTING_NAMES) defineString(name);
setGlobalOptions({
  // An instance that serves its 80 concurrent calls comes close to the default of 256 MiB.
  memory: '512MiB',
  secrets: SECRET_NAMES.map((name) => defineSecret(name)),
});

// A deployment loads this module without secrets, so validation waits for an instance's start.
onInit(getServices);
initializeApp();

module.exports = createFunctions(getServices, [...SECRET_NAMES]);
