import { ScrollContent } from '../../../components/ScrollContent';
import { useSetting } from '../../../hooks/useRecords';
import { NextBillsCard } from '../../bills/components/NextBillsCard';
import { DashboardFooter } from '../components/DashboardFooter';
import { DashboardFrame } from '../components/DashboardFrame';
import { LeftOverCard } from '../components/LeftOverCard';
import { WelcomeCard } from '../components/WelcomeCard';

export function DashboardScreen() {
  const isOnboardingDone = useSetting('onboardingDone');
  return (
    <DashboardFrame>
      {/* No gap: each card brings the space above it, so an absent card takes none. */}
      <ScrollContent className="pt-1">
        {isOnboardingDone ? <LeftOverCard /> : <WelcomeCard />}
        <NextBillsCard />
        <DashboardFooter />
      </ScrollContent>
    </DashboardFrame>
  );
}
