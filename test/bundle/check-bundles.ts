/** Exports the iOS and Android release bundles and checks their contents and size. */
import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import { fontFamilies } from '@/constants/theme';

import {
  exportBundles,
  getBundlePath,
  getExportedFontNames,
  getSourcePaths,
  PLATFORMS,
} from './bundle-export';

const MAX_BUNDLE_BYTE_COUNT = 5_500_000;
const ICON_FONT_NAME = 'Ionicons';

before(exportBundles);

for (const platform of PLATFORMS) {
  describe(`${platform} bundle`, () => {
    it('is Hermes bytecode', () => {
      assert.equal(path.extname(getBundlePath(platform)), '.hbc');
    });

    it('contains the phone entry point', () => {
      assert.ok(getSourcePaths(platform).includes('/index.ts'));
    });

    it('contains nothing from dev/ or test/', () => {
      const forbiddenPaths = getSourcePaths(platform).filter((sourcePath) =>
        /^\/(dev|test)\//.test(sourcePath),
      );

      assert.deepEqual(forbiddenPaths, []);
    });

    it(`is at most ${MAX_BUNDLE_BYTE_COUNT} bytes`, (context) => {
      const byteCount = statSync(getBundlePath(platform)).size;

      context.diagnostic(`${platform}: ${byteCount} bytes`);
      assert.ok(byteCount <= MAX_BUNDLE_BYTE_COUNT, `Bundle too large: byteCount=${byteCount}`);
    });
  });
}

describe('exported assets', () => {
  it('contain only the fonts in use', () => {
    const expectedNames = [...Object.values(fontFamilies), ICON_FONT_NAME];

    assert.deepEqual(getExportedFontNames().sort(), expectedNames.sort());
  });
});
