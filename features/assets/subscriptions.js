export const assetSubscriptions = [];
