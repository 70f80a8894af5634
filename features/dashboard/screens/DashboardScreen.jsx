import { BelowTheFold } from '../../../components/BelowTheFold';
import { ScrollContent } from '../../../components/ScrollContent';
import { useSetting } from '../../../hooks/useRecords';
import { NetWorthCard } from '../../assets/components/NetWorthCard';
import { ExportPromptCard } from '../../backup/components/ExportPromptCard';
import { NextBillsCard } from '../../bills/components/NextBillsCard';
import { HabitsCard } from '../../habits/components/HabitsCard';
import { ComingUpCard } from '../../reminders/components/ComingUpCard';
import { TodayTasksCard } from '../../tasks/components/TodayTasksCard';
import { DashboardFooter } from '../components/DashboardFooter';
import { DashboardFrame } from '../components/DashboardFrame';
import { LeftOverCard } from '../components/LeftOverCard';
import { TodayCard } from '../components/TodayCard';
import { WelcomeCard } from '../components/WelcomeCard';

export function DashboardScreen() {
  const isOnboardingDone = useSetting('onboardingDone');
  const hiddenCards = useSetting('hiddenDashboardCards');
  return (
    <DashboardFrame>
      {/* No gap: each card brings the space above it, so an absent card takes none. */}
      <ScrollContent className="pt-1">
        {isOnboardingDone ? <LeftOverCard /> : <WelcomeCard />}
        <ExportPromptCard />
        <NetWorthCard />
        <NextBillsCard />
        <BelowTheFold>
          {!hiddenCards.includes('today') && <TodayCard />}
          <TodayTasksCard />
          {!hiddenCards.includes('habits') && <HabitsCard />}
          <ComingUpCard />
          <DashboardFooter />
        </BelowTheFold>
      </ScrollContent>
    </DashboardFrame>
  );
}
