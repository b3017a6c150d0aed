import type { Category } from '@/domain/catalog/catalog.types';
import type { SessionStatus } from '@/domain/session/session.types';
import type { AdvanceStyle, PracticeMode } from '@/domain/settings/settings';

export const MODE_LABELS: Record<PracticeMode, string> = {
  delayed: 'Delayed',
  simultaneous: 'Simultaneous',
};

export const ADVANCE_LABELS: Record<AdvanceStyle, string> = { auto: 'Auto', manual: 'Manual' };

export const CATEGORY_STYLES = {
  job_interview: { label: 'Job interview', icon: 'briefcase', color: 'jobInterview' },
  workplace: { label: 'Workplace', icon: 'people', color: 'workplace' },
  travel: { label: 'Travel', icon: 'airplane', color: 'travel' },
  everyday: { label: 'Everyday', icon: 'cafe', color: 'everyday' },
} as const satisfies Record<Category, object>;

export const STATUS_STYLES = {
  completed: { label: 'Completed', icon: 'checkmark-circle', color: 'primary' },
  abandoned: { label: 'Abandoned', icon: 'remove-circle-outline', color: 'secondary' },
  in_progress: { label: 'In progress', icon: 'time', color: 'weak' },
} as const satisfies Record<SessionStatus, object>;
