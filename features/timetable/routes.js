export const timetableRoutes = [];
