export { ConnectionBanner as OfflineBanner } from './ConnectionBanner';
