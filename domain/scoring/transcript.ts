import { getLowerConfidence } from './classification';
import { splitDisplayWords } from './display-words';
import { normalizeText } from './normalization';
import type { HeardWord } from './scoring.types';
import { readWrittenForm, type WrittenForm } from './spoken-forms';

/** One written form of the transcript. "l'hôtel" is two segments, and "14 h 30" is one. */
export interface Segment extends WrittenForm {
  /** The transcript words that the segment overlaps. */
  words: HeardWord[];
  /** The lowest confidence among `words`. */
  confidence: number | null;
}

/** Returns one entry per written word; a recognizer may put several in one `w`. */
export function splitHeardWords(heardWords: HeardWord[]): HeardWord[] {
  return heardWords.flatMap(({ w, confidence }) =>
    splitDisplayWords(w).map((text) => ({ w: text, confidence })),
  );
}

/** Reads `words` as one text, since a recognizer may split a number across several of them. */
export function segmentTranscript(words: HeardWord[]): Segment[] {
  let text = '';
  const wordByOffset: HeardWord[] = [];
  for (const word of words) {
    text += `${normalizeText(word.w).trim()} `;
    while (wordByOffset.length < text.length) wordByOffset.push(word);
  }

  const segments: Segment[] = [];
  let offset = 0;
  while (offset < text.length) {
    const form = text[offset] === ' ' ? null : readWrittenForm(text, offset);
    const endOffset = offset + (form?.text.length ?? 1);
    if (form) {
      const overlappedWords = [...new Set(wordByOffset.slice(offset, endOffset))];
      const confidence = overlappedWords.map((word) => word.confidence).reduce(getLowerConfidence);
      segments.push({
        text: form.text,
        spokenForms: form.spokenForms,
        words: overlappedWords,
        confidence,
      });
    }
    offset = endOffset;
  }
  return segments;
}
