export { useSignInGate } from './useSignInGate';
