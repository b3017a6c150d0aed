import type { TwConfig } from 'twrnc';

import { colors, fontFamilies, radii } from './constants/theme';

const config: TwConfig = {
  theme: { extend: { colors, fontFamily: fontFamilies, borderRadius: radii } },
};

export default config;
