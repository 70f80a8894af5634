import { useSetting } from '../../../hooks/useRecords';
import { calculateDefaultSaving } from '../projection';

/** Returns the user's assumptions, named as `projectNetWorth` takes them. */
export function useAssumptions(leftOver) {
  return {
    yearCount: useSetting('projectionYears'),
    growthPct: useSetting('projectionGrowthPct'),
    monthlySaving: useSetting('projectionMonthlySaving') ?? calculateDefaultSaving(leftOver),
  };
}
