export const projectionRoutes = [];
