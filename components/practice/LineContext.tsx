import { Bubble, Typography } from '@/components/ui';
import { getScenario, getScenarioLines } from '@/domain/catalog/catalog';
import type { Line } from '@/domain/catalog/catalog.types';
import tw from '@/lib/tw';

interface LineContextProps {
  currentLine: Line;
}

/** The line that precedes `currentLine` in the dialogue or, before the first line, the situation. */
export function LineContext({ currentLine }: LineContextProps) {
  const line = getScenarioLines(currentLine.scenarioId).find(
    ({ order }) => order === currentLine.order - 1,
  );
  if (!line) {
    return (
      <Typography variant="detail" color="secondary" numberOfLines={3}>
        {getScenario(currentLine.scenarioId).situation}
      </Typography>
    );
  }

  return (
    <Bubble speaker={line.speaker} style={tw`px-3.5 py-2`}>
      <Typography
        variant="detail"
        color="secondary"
        numberOfLines={2}
        style={tw`font-heading`}
        isFrench
      >
        {line.text}
      </Typography>
    </Bubble>
  );
}
