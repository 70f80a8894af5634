export const coverageRoutes = [];
