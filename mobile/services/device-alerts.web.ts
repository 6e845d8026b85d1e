// The browser raises no alerts. New matches show as counts in Favourites.
export const allowAlerts = () => Promise.resolve(true);
export const areAlertsAllowed = () => Promise.resolve(true);
export const readDeviceToken = () => Promise.resolve(null);
export const raiseAlert = () => Promise.resolve();
export const onAlertOpened = () => () => undefined;
