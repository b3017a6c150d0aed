import type {
  DisplayWord,
  Line,
  Scenario,
  Speaker,
  TimeRange,
} from '@/domain/catalog/catalog.types';

/** Everything that determines a line's audio and word timings. */
export interface LineAudioSource {
  speaker: Speaker;
  spokenText: string;
  /** The text of each display word. */
  wordTexts: string[];
}

/** The text to synthesize for each word key, in track order. */
export type WordTrackSource = Record<string, string>;

interface RenderJob<Source> {
  audioFile: string;
  /** The content file and the position in it, for error messages. */
  location: string;
  source: Source;
}

export interface LineAudio {
  data: Buffer;
  durationMs: number;
  /** One range per display word. */
  wordRanges: TimeRange[];
}

export interface WordTrackAudio {
  data: Buffer;
  ranges: Record<string, TimeRange>;
}

export interface AudioRenderer {
  renderLine(source: LineAudioSource): Promise<LineAudio>;
  renderWordTrack(source: WordTrackSource): Promise<WordTrackAudio>;
}

/** A catalogue line whose audio is not rendered yet. */
export interface LineDraft extends Pick<
  Line,
  'id' | 'scenarioId' | 'order' | 'speaker' | 'text' | 'words'
> {
  displayWords: Omit<DisplayWord, keyof TimeRange>[];
  renderJob: RenderJob<LineAudioSource>;
}

/** A catalogue scenario whose word track is not rendered yet. */
export interface ScenarioDraft extends Omit<Scenario, 'wordTrack'> {
  renderJob: RenderJob<WordTrackSource>;
}

export interface CatalogDraft {
  scenarios: ScenarioDraft[];
  lines: LineDraft[];
}
