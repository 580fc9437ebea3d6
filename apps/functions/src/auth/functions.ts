import {
  requestSignInCodeContract,
  verifySignInCodeContract,
} from '@crosspaws/domain/auth/sign-in-code';
import { createPublicCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { requestSignInCode } from './request-sign-in-code';
import { verifySignInCode } from './verify-sign-in-code';

export function createAuthFunctions(getServices: ServicesProvider) {
  return {
    requestSignInCode: createPublicCallable(
      getServices,
      requestSignInCodeContract,
      requestSignInCode,
    ),
    verifySignInCode: createPublicCallable(getServices, verifySignInCodeContract, verifySignInCode),
  };
}
