// A closed page runs nothing.
export const defineBackgroundCheck = () => undefined;
export const scheduleBackgroundCheck = () => Promise.resolve();
