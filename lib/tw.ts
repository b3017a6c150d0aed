import { create } from 'twrnc';

import config from '@/tailwind.config';

const tw = create(config);

export default tw;
