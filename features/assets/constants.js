export const ASSET_CATEGORIES = ['cash', 'property', 'vehicle', 'investment', 'pension', 'other'];

/** The group of every liability, whatever its category. The other groups are the categories. */
export const LIABILITY_GROUP_KEY = 'liabilities';
