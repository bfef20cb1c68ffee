// Runs the Expo command line with its telemetry off, on any operating system.
process.env.EXPO_NO_TELEMETRY = '1'
await import('expo/bin/cli')
