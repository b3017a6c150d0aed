import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildAssets } from './build-assets';
import type { LineAudioSource, WordTrackSource } from './content.types';

const CAFE_PATH = 'content/everyday/cafe.json';
const NARRATOR_LINE = { speaker: 'narrator', text: 'Vous‿avez choisi ?' };
const USER_LINE = { speaker: 'user', text: 'Un café, un grand.' };

let projectDirectory: string;

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'replique-test-'));
});

afterEach(() => {
  rmSync(projectDirectory, { recursive: true });
});

function createFakeTools({ durationMs = 2000 } = {}) {
  return {
    renderLine: jest.fn(async ({ spokenText, wordTexts }: LineAudioSource) => ({
      data: Buffer.from(spokenText),
      durationMs,
      wordRanges: wordTexts.map((_, index) => ({ startMs: index, endMs: index + 1 })),
    })),
    renderWordTrack: jest.fn(async (source: WordTrackSource) => ({
      data: Buffer.from(Object.values(source).join(' ')),
      ranges: {},
    })),
    buildHomophoneTable: jest.fn(async () => ({})),
  };
}

function runBuild(tools = createFakeTools()) {
  return buildAssets(projectDirectory, tools);
}

function writeProjectFile(filePath: string, text: string) {
  mkdirSync(path.join(projectDirectory, path.dirname(filePath)), { recursive: true });
  writeFileSync(path.join(projectDirectory, filePath), text);
}

function writeScenario(overrides: object = {}, filePath = CAFE_PATH) {
  const scenario = {
    order: 1,
    version: 1,
    title: 'Au café',
    level: 'A2',
    icon: 'cafe',
    narratorRole: 'Serveur',
    situation: 'You order a coffee.',
    lines: [NARRATOR_LINE, USER_LINE],
    ...overrides,
  };
  writeProjectFile(filePath, JSON.stringify(scenario));
}

/** Returns the text of every file under assets/, keyed by file name. */
function readAssets() {
  const entries = readdirSync(path.join(projectDirectory, 'assets'), {
    recursive: true,
    withFileTypes: true,
  });
  return Object.fromEntries(
    entries
      .filter((entry) => entry.isFile())
      .map(({ name, parentPath }) => [name, readFileSync(path.join(parentPath, name), 'utf8')]),
  );
}

describe('validation', () => {
  it.each([
    [{ speaker: 'waiter' }, 'speaker: Invalid option'],
    [{ text: ' ' }, 'text: must contain a word'],
    [{ text: '2 cafés.' }, 'text: must contain only letters'],
    [{ text: 'Oui , merci.' }, 'text: punctuation must be attached to a word'],
    [{ text: 'Les‿cafés.' }, 'text: ‿ must replace the space'],
    [{ text: 'Les ‿amis.' }, 'text: ‿ must replace the space'],
    [{ text: 'Une‿amie.' }, 'text: ‿ must replace the space'],
    [{ spokenText: 'Les‿amis.' }, 'spokenText: must not contain ‿'],
    [{ spokentext: 'Oui.' }, 'Unrecognized key: "spokentext"'],
  ])('rejects a line with %j', async (overrides, expectedCause) => {
    writeScenario({ lines: [USER_LINE, { ...USER_LINE, ...overrides }] });

    await expect(runBuild()).rejects.toThrow(`${CAFE_PATH}: line 2: ${expectedCause}`);
  });

  it.each([
    [{ level: 'A1' }, 'level: Invalid option'],
    [{ title: undefined }, 'title: Invalid input'],
    [{ icon: 'croissant' }, 'icon: "croissant" is not an Ionicons glyph name'],
    [{ lines: [NARRATOR_LINE] }, 'lines: must include a user line'],
    [{ spokenWords: { thé: 'té' } }, 'spokenWords: "thé" is not a word of a user line'],
  ])('rejects a scenario with %j', async (overrides, expectedCause) => {
    writeScenario(overrides);

    await expect(runBuild()).rejects.toThrow(`${CAFE_PATH}: ${expectedCause}`);
  });

  it.each([
    ['content/sport/match.json', 'directory must be one of'],
    ['content/travel/car-hire.json', 'file name must match'],
    ['content/travel/cafe.json', `id "cafe" is also used by ${CAFE_PATH}`],
    ['content/everyday/market.json', `order 1 is also used by ${CAFE_PATH}`],
  ])('rejects a copy of a scenario at %s', async (filePath, expectedCause) => {
    writeScenario();
    writeScenario({}, filePath);

    await expect(runBuild()).rejects.toThrow(`${filePath}: ${expectedCause}`);
  });

  it('names the file that is not valid JSON', async () => {
    writeProjectFile(CAFE_PATH, '{ "order": 1, }');

    await expect(runBuild()).rejects.toThrow(/cafe\.json: .*JSON/);
  });

  it('reports every invalid file at once', async () => {
    writeScenario({ level: 'A1' });
    writeScenario({ level: 'C2' }, 'content/travel/hotel.json');

    await expect(runBuild()).rejects.toThrow(/cafe\.json.*\n.*hotel\.json/);
  });

  it('rejects a user line that lasts over 5 s', async () => {
    writeScenario();

    await expect(runBuild(createFakeTools({ durationMs: 5001 }))).rejects.toThrow(
      new Error(`${CAFE_PATH}: line 2: user line lasts 5001 ms, over the limit of 5000 ms`),
    );
  });
});

describe('first build', () => {
  it('sorts scenarios by category, then by order', async () => {
    writeScenario({ order: 2 });
    writeScenario({ order: 1 }, 'content/everyday/market.json');
    writeScenario({ order: 3 }, 'content/travel/hotel.json');

    const { scenarios } = await runBuild();

    expect(scenarios.map(({ id }) => id)).toEqual(['hotel', 'market', 'cafe']);
  });

  it('synthesizes spokenText in place of text', async () => {
    writeScenario({ lines: [{ speaker: 'user', text: 'Tout‿à fait.', spokenText: 'Toutafait.' }] });

    await runBuild();

    expect(readAssets()['cafe_01.m4a']).toBe('Toutafait.');
  });

  it('puts each distinct user word in the word track', async () => {
    writeScenario();

    await runBuild();

    expect(readAssets()['cafe_words.m4a']).toBe('un café grand');
  });

  it('applies the default respellings to the word track', async () => {
    writeScenario({ lines: [{ speaker: 'user', text: 'Il est là.' }] });

    await runBuild();

    expect(readAssets()['cafe_words.m4a']).toBe('il ait là');
  });

  it('prefers spokenWords to the default respellings', async () => {
    writeScenario({
      spokenWords: { Est: 'este' },
      lines: [{ speaker: 'user', text: 'Côté est.' }],
    });

    await runBuild();

    expect(readAssets()['cafe_words.m4a']).toBe('côté este');
  });

  it('builds the homophone table from user lines only', async () => {
    writeScenario();
    const tools = createFakeTools();

    await runBuild(tools);

    expect(tools.buildHomophoneTable).toHaveBeenCalledWith([USER_LINE.text]);
  });
});

describe('rebuild', () => {
  const NEW_LINE = { speaker: 'user', text: 'Bonjour.' };

  beforeEach(async () => {
    writeScenario();
    await runBuild();
  });

  it('reproduces the assets of unchanged content without audio tools', async () => {
    const expectedAssets = readAssets();
    const tools = createFakeTools();
    tools.renderLine.mockRejectedValue(new Error('spawn pico2wave ENOENT'));
    tools.renderWordTrack.mockRejectedValue(new Error('spawn pico2wave ENOENT'));

    await runBuild(tools);

    expect(readAssets()).toEqual(expectedAssets);
  });

  it('renders only the inserted line', async () => {
    writeScenario({ lines: [NEW_LINE, NARRATOR_LINE, USER_LINE] });
    const tools = createFakeTools();

    await runBuild(tools);

    expect(tools.renderLine.mock.calls.map(([source]) => source.spokenText)).toEqual(['Bonjour.']);
  });

  it('restores a corrupt audio file', async () => {
    writeProjectFile('assets/audio/cafe_02.m4a', 'corrupt');

    await runBuild();

    expect(readAssets()['cafe_02.m4a']).toBe(USER_LINE.text);
  });

  it('removes orphaned audio', async () => {
    writeScenario({ lines: [USER_LINE] });

    await runBuild();

    expect(Object.keys(readAssets())).not.toContain('cafe_02.m4a');
  });

  it.each(['renderLine', 'renderWordTrack', 'buildHomophoneTable'] as const)(
    'leaves the assets unchanged when %s fails',
    async (toolName) => {
      const expectedAssets = readAssets();
      writeScenario({ lines: [NEW_LINE] });
      const tools = createFakeTools();
      tools[toolName].mockRejectedValue(new Error('exit code 1'));

      await expect(runBuild(tools)).rejects.toThrow('exit code 1');

      expect(readAssets()).toEqual(expectedAssets);
    },
  );
});
