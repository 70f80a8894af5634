export const marketRoutes = [];
