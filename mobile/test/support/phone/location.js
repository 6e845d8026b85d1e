// The prompt lasts as long as its user reads it, and a fix has no time limit of its own.

const AT_FIRST = { allows: false, promptMs: 0, fixMs: 0, switchedOff: false };
const pause = (ms) => ms && new Promise((resolve) => setTimeout(resolve, ms));

export const location = { ...AT_FIRST };
export const resetLocation = () => Object.assign(location, AT_FIRST);

export const library = {
  Accuracy: { Balanced: 3 },
  async requestForegroundPermissionsAsync() {
    await pause(location.promptMs);
    return { status: location.allows ? 'granted' : 'denied', granted: location.allows };
  },
  async getCurrentPositionAsync() {
    if (location.switchedOff) throw new Error('Location services are disabled');
    await pause(location.fixMs);
    return { coords: { latitude: 55.7558, longitude: 37.6173 } };
  },
};
