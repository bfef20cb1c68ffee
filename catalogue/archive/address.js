export const ARCHIVE_ADDRESS =
  process.env.EXPO_PUBLIC_ARCHIVE_URL || 'https://exoplanetarchive.ipac.caltech.edu/TAP/sync'
