const { requestPermission } = require('./permissions');
const state = require('./state');

const fixAt = (place) => place && { coords: { latitude: place.lat, longitude: place.lng } };

module.exports = {
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: () => requestPermission('location'),
  hasServicesEnabledAsync: async () => state.hasLocationServices,
  async getCurrentPositionAsync() {
    if (!state.position) throw new Error('Current location is unavailable');
    return fixAt(state.position);
  },
  getLastKnownPositionAsync: async () => fixAt(state.lastKnownPosition),
};
