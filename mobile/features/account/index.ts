export { AccountSync } from './AccountSync';
export { useGatedDialog, whenSignedIn } from './gate';
export { turnOnAlerts } from './profile';
export { ProfileScreen } from './ProfileScreen';
export { SignInInvitation } from './SignInInvitation';
export { SignInScreen } from './SignInScreen';
