export { AccountSync } from './AccountSync';
export { useGatedDialog, whenSignedIn } from './gate';
export { turnOnAlerts } from './profile';
export { OwnProfileScreen } from './OwnProfileScreen';
export { SignInInvitation } from './SignInInvitation';
export { SignInScreen } from './SignInScreen';
