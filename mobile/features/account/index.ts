export { AccountSync } from './AccountSync';
export { useGatedDialog, whenSignedIn } from './gate';
export { OwnProfileScreen } from './OwnProfileScreen';
export { SignInInvitation } from './SignInInvitation';
export { SignInScreen } from './SignInScreen';
