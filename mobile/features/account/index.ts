export { AccountSync } from './AccountSync';
export { useGatedDialog, whenSignedIn } from './gate';
export { SignInInvitation } from './SignInInvitation';
