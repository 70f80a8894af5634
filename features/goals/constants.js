export const GOAL_SIZES = ['small', 'big'];

export const GOAL_ICON_NAMES = [
  'target',
  'house',
  'travel',
  'safety',
  'car',
  'bike',
  'education',
  'wedding',
  'baby',
  'gift',
  'technology',
];
