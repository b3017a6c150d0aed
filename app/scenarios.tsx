import { ScenarioList } from '@/components/scenarios/ScenarioList';
import { QueryView } from '@/components/ui';
import { useScenarioOverview } from '@/hooks/useScreenQueries';

export default function ScenariosScreen() {
  const query = useScenarioOverview();
  return (
    <QueryView query={query} subject="your scenarios">
      {(overview) => <ScenarioList overview={overview} />}
    </QueryView>
  );
}
