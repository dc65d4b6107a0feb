/** @param {string | undefined} address */
function requireReleaseAddress(address) {
  if (!address?.startsWith('https://')) {
    throw new Error('A release build needs an https:// address in EXPO_PUBLIC_SERVER_URL.');
  }
}

module.exports = { requireReleaseAddress };
