import ioniconsGlyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { z } from 'zod';

import { LEVELS, SPEAKERS } from '@/domain/catalog/catalog.types';
import { toWordKey } from '@/domain/scoring';

import { LIAISON_MARK } from './liaison-marks';
import { normalizeFrenchTypography, normalizeTypography } from './typography';
import { listWordKeys } from './word-track-source';

const DETACHED_PUNCTUATION = /(^| )[^\p{L} ]+( |$)/u;
const MISPLACED_LIAISON_MARK = /(?<![dfgnprstxz])‿|‿(?![aàâeéèêhiîoôœuy])/i;

const englishTextSchema = z.string().overwrite(normalizeTypography).min(1, 'must not be empty');

const frenchTextSchema = z
  .string()
  .overwrite(normalizeFrenchTypography)
  .regex(/\p{L}/u, 'must contain a word');

const unmarkedTextSchema = frenchTextSchema.refine(
  (text) => !text.includes(LIAISON_MARK),
  `must not contain ${LIAISON_MARK}`,
);

const lineSchema = z.strictObject({
  speaker: z.enum(SPEAKERS),
  text: frenchTextSchema
    .regex(
      /^[\p{L}\s’‿,.…?!:;-]*$/u,
      'must contain only letters and , . … ? ! : ; ’ - (write numbers and symbols in words)',
    )
    .refine((text) => !DETACHED_PUNCTUATION.test(text), 'punctuation must be attached to a word')
    .refine(
      (text) => !MISPLACED_LIAISON_MARK.test(text),
      `${LIAISON_MARK} must replace the space between a liaison consonant and a vowel or h`,
    ),
  spokenText: unmarkedTextSchema.optional(),
});

/** Validates a content file and normalizes its typography. */
export const scenarioSchema = z
  .strictObject({
    order: z.int().positive(),
    version: z.int().positive(),
    title: unmarkedTextSchema,
    level: z.enum(LEVELS),
    icon: z.string().refine((icon) => Object.hasOwn(ioniconsGlyphMap, icon), {
      error: ({ input }) => `"${input}" is not an Ionicons glyph name`,
    }),
    narratorRole: unmarkedTextSchema,
    situation: englishTextSchema,
    spokenWords: z.record(z.string().overwrite(toWordKey), unmarkedTextSchema).default({}),
    lines: z
      .array(lineSchema)
      .refine((lines) => lines.some((line) => line.speaker === 'user'), 'must include a user line'),
  })
  .superRefine(({ spokenWords, lines }, context) => {
    const wordKeys = listWordKeys(lines);
    for (const key of Object.keys(spokenWords).filter((key) => !wordKeys.includes(key))) {
      context.addIssue({
        code: 'custom',
        path: ['spokenWords'],
        message: `"${key}" is not a word of a user line`,
      });
    }
  });

export type ScenarioContent = z.output<typeof scenarioSchema>;
