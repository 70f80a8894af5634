export const gymRoutes = [];
