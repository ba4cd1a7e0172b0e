/** How `npm run dev` starts Expo. */
export const expoCommand = ({ lan, host, port, apiUrl }) => ({
  args: ["start", "dev", "--port", port, lan ? "--lan" : "--localhost"],
  env: {
    EXPO_PUBLIC_DEV_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    // Expo Go on an iPhone opens only its own account's project, and offline the CLI names none.
    EXPO_OFFLINE: lan ? "0" : "1",
  },
});
