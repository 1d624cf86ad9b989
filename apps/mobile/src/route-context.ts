/** expo-router's default context must lie inside the entry's project, which excludes a second entry. */
export const routeContext = require.context('./app');
