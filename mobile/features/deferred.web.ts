import { deferredBundle } from '@/components/ui';

const { part, screen } = deferredBundle(() => import('./deferred-bundle'));

export const EditorScreen = screen((code) => code.EditorScreen);
export const FavouritesScreen = screen((code) => code.FavouritesScreen);
export const ListingScreen = screen((code) => code.ListingScreen);
export const MapScreen = screen((code) => code.MapScreen);
export const MyListingsScreen = screen((code) => code.MyListingsScreen);
export const OwnProfileScreen = screen((code) => code.OwnProfileScreen);
export const QueueScreen = screen((code) => code.QueueScreen);
export const SignInScreen = screen((code) => code.SignInScreen);
export const ReportButton = part((code) => code.ReportButton);
export const SaveSearchButton = part((code) => code.SaveSearchButton);
