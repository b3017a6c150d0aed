export type PracticeMode = 'delayed' | 'simultaneous';
export type AdvanceStyle = 'auto' | 'manual';
export type TextVisibility = 'full' | 'partial' | 'hidden';

/** What the learner chooses for a session. */
export interface PracticeOptions {
  mode: PracticeMode;
  delaySec: number;
  speed: number;
  advance: AdvanceStyle;
}

export interface Settings extends PracticeOptions {
  feedbackEnabled: boolean;
  onboarded: boolean;
  textVisibility: TextVisibility;
}

interface SteppedRange {
  min: number;
  max: number;
  step: number;
}

export const DELAY_RANGE: SteppedRange = { min: 0.5, max: 10, step: 0.5 };
export const SPEED_RANGE: SteppedRange = { min: 0.5, max: 1.5, step: 0.1 };

export const DEFAULT_SETTINGS: Settings = {
  mode: 'delayed',
  delaySec: 3,
  speed: 1,
  advance: 'auto',
  feedbackEnabled: false,
  onboarded: false,
  textVisibility: 'full',
};

function clampToStep(value: number, { min, max, step }: SteppedRange, fallback: number): number {
  if (Number.isNaN(value)) return fallback;
  const clampedValue = Math.min(max, Math.max(min, value));
  // toFixed removes the floating-point error in multiples of 0.1.
  return Number((Math.round(clampedValue / step) * step).toFixed(1));
}

/** Moves `delaySec` and `speed` to the nearest step in their ranges; NaN becomes the default. */
export function clampOptions<Options extends PracticeOptions>(options: Options): Options {
  return {
    ...options,
    delaySec: clampToStep(options.delaySec, DELAY_RANGE, DEFAULT_SETTINGS.delaySec),
    speed: clampToStep(options.speed, SPEED_RANGE, DEFAULT_SETTINGS.speed),
  };
}

export function pickPracticeOptions({ mode, delaySec, speed, advance }: Settings): PracticeOptions {
  return { mode, delaySec, speed, advance };
}
