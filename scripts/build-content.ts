import path from 'node:path';

import { renderLine, renderWordTrack } from './content/audio/render';
import { buildAssets } from './content/build-assets';
import { buildHomophoneTable } from './content/homophones';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

buildAssets(PROJECT_DIRECTORY, { renderLine, renderWordTrack, buildHomophoneTable }).then(
  ({ scenarios, lines }) => {
    console.log(`Built ${scenarios.length} scenarios with ${lines.length} lines.`);
  },
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
