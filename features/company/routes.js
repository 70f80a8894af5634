export const companyRoutes = [];
