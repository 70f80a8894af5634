import { createURL } from 'expo-linking';

function mapNamesToPaths(routes) {
  const linkedRoutes = routes.filter((route) => route.path !== undefined);
  return Object.fromEntries(linkedRoutes.map(({ name, path }) => [name, path]));
}

export function createLinking(sectionRoutes, stackRoutes) {
  return {
    prefixes: [createURL('/'), 'evenkeel://'],
    config: {
      // Puts the tabs under a linked detail screen, so that Back has a destination.
      initialRouteName: 'Main',
      screens: {
        Main: { screens: { Sections: { screens: mapNamesToPaths(sectionRoutes) } } },
        ...mapNamesToPaths(stackRoutes),
      },
    },
  };
}
