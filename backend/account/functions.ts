import {
  deleteAccountContract,
  findDeletedAccountsContract,
  requestCodeContract,
  verifyCodeContract,
} from '@/types/functions/account';

import { type Callable, defineCallable, definePublicCallable } from '../callable';
import type { Dependencies } from '../dependencies';
import { deleteAccount, findDeletedAccounts } from './delete-account';
import { requestCode } from './request-code';
import { verifyCode } from './verify-code';

export function createAccountFunctions(dependencies: Dependencies): Record<string, Callable> {
  return {
    requestCode: definePublicCallable(requestCodeContract, (input, callerAddress) =>
      requestCode(dependencies, callerAddress, input),
    ),
    verifyCode: definePublicCallable(verifyCodeContract, (input) =>
      verifyCode(dependencies, input),
    ),
    deleteAccount: defineCallable(dependencies, deleteAccountContract, deleteAccount, {
      timeoutSeconds: 300,
    }),
    findDeletedAccounts: definePublicCallable(findDeletedAccountsContract, (input) =>
      findDeletedAccounts(dependencies, input),
    ),
  };
}
