export const researchRoutes = [];
