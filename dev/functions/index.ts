import { join } from 'node:path';
import { createFunctions } from '@crosspaws/functions/create-functions';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { parseBackendAddresses } from '../backend/addresses';
import { createDevServices } from '../backend/dev-services';
import { translateTransactionErrors } from '../backend/transaction-errors';

initializeApp();
translateTransactionErrors(getFirestore());

const addresses = parseBackendAddresses(process.env.DEV_BACKEND);
const services = createDevServices(addresses, join(__dirname, 'regions'));

module.exports = createFunctions(() => services);
