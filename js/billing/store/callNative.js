import {BillingError} from '../BillingError';

/** Runs `nativeCall` and converts its rejection to a BillingError whose code is `getErrorCode(nativeCode)`. */
export async function callNative(nativeCall, getErrorCode = () => 'unavailable') {
  try {
    return await nativeCall();
  } catch (error) {
    throw new BillingError(getErrorCode(error.code), `Native billing error "${error.code}": ${error.message}`);
  }
}
