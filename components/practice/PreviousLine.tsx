import { Bubble, Typography } from '@/components/ui';
import { getScenarioLines } from '@/domain/catalog/catalog';
import type { Line } from '@/domain/catalog/catalog.types';
import tw from '@/lib/tw';

interface PreviousLineProps {
  currentLine: Line;
}

/** The line that precedes `currentLine` in the dialogue, which also gives a retry its context. */
export function PreviousLine({ currentLine }: PreviousLineProps) {
  const line = getScenarioLines(currentLine.scenarioId).find(
    ({ order }) => order === currentLine.order - 1,
  );
  if (!line) return null;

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
