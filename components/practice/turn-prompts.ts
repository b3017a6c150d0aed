import type { IconName } from '@/components/ui';
import { getCurrentLine, isLastLine } from '@/domain/practice/practice-selectors';
import type { PracticeState, SkipCause } from '@/domain/practice/practice.types';

export interface Prompt {
  indicator: 'disc' | 'activeDisc' | 'countdown' | 'speakAlong';
  icon: IconName;
  title: string;
  hint: string;
}

const SKIP_HINTS: Record<SkipCause, string> = {
  damagedAsset: 'Its audio is missing or damaged',
  playbackFailure: "Its audio wouldn't play",
};

const SPEAK_ALONG: Prompt = {
  indicator: 'speakAlong',
  icon: 'people',
  title: 'Speak along',
  hint: 'Stay with the voice',
};

function getListeningHint(state: PracticeState): string {
  if (getCurrentLine(state).speaker === 'user') return 'Then say it back';
  const isUserNext = !state.isLooping && state.lines[state.lineIndex + 1]?.speaker === 'user';
  return isUserNext ? 'Your line is next' : 'Follow the conversation';
}

/** Returns what the learner is asked to do in a turn that has no attempt to show. */
export function selectPrompt(state: PracticeState): Prompt {
  if (state.result?.kind === 'skipped') {
    const hint = SKIP_HINTS[state.result.cause];
    return { indicator: 'disc', icon: 'volume-mute', title: 'Line skipped', hint };
  }

  switch (state.phase) {
    case 'playback':
    case 'gap':
      return {
        indicator: 'disc',
        icon: 'volume-high',
        title: 'Listen',
        hint: getListeningHint(state),
      };
    case 'speakAlong':
      return SPEAK_ALONG;
    case 'countdown':
      return {
        indicator: 'countdown',
        icon: 'mic',
        title: 'Say it now',
        hint: 'Out loud, like the voice',
      };
    case 'extension':
      return { indicator: 'activeDisc', icon: 'mic', title: 'Keep going', hint: 'Finish the line' };
    case 'finalizing':
      if (state.turnOptions.mode === 'simultaneous') return SPEAK_ALONG;
      return {
        indicator: 'activeDisc',
        icon: 'ellipsis-horizontal',
        title: 'Checking',
        hint: 'One moment',
      };
    case 'waiting': {
      const hint = `Replay the line, or tap ${isLastLine(state) ? 'Finish' : 'Next'}`;
      return { indicator: 'disc', icon: 'ear', title: "When you're ready", hint };
    }
    case 'paused':
      return { indicator: 'disc', icon: 'pause', title: 'Paused', hint: 'Play restarts this line' };
    case 'completed':
    case 'abandoned':
      return { indicator: 'disc', icon: 'checkmark', title: 'Finishing', hint: 'One moment' };
  }
}
