import type { BannerProps } from '@/components/ui';
import type { CaptureProblem, PracticeState } from '@/domain/practice/practice.types';

const SAVE_FAILURE_BANNER: BannerProps = {
  icon: 'warning',
  message: 'Your last attempt was not saved. Your phone may be out of space.',
};

const CAPTURE_BANNERS: Record<CaptureProblem, BannerProps> = {
  denied: {
    icon: 'mic-off',
    message: 'No scores: microphone access is off. You can allow it in Settings.',
  },
  busy: { icon: 'call', message: 'The microphone is busy. Carry on without a score for now.' },
  unavailable: {
    icon: 'language',
    message: "No scores: French recognition isn't set up on this phone. See Settings.",
  },
  failed: { icon: 'alert-circle', message: "Your phone couldn't check that line. Carry on." },
  loudspeaker: {
    icon: 'headset',
    message: 'Connect headphones to get a score while you speak along.',
  },
};

export function selectBanner(state: PracticeState): BannerProps | null {
  const { hasSaveFailed, captureProblem, turnOptions } = state;
  if (hasSaveFailed) return SAVE_FAILURE_BANNER;
  if (captureProblem === 'loudspeaker' && turnOptions.mode === 'delayed') return null;
  return captureProblem && CAPTURE_BANNERS[captureProblem];
}
