export const ASSET_CATEGORIES = ['cash', 'property', 'vehicle', 'investment', 'pension', 'other'];

/** The group of every liability, whatever its category. The other groups are the categories. */
export const LIABILITY_GROUP_KEY = 'liabilities';

/** The `format` of every amount here: people enter most asset values as whole numbers. */
export const VALUE_FORMAT = { style: 'trimmed' };

export const CHANGE_FORMAT = { ...VALUE_FORMAT, hasPlusSign: true };
