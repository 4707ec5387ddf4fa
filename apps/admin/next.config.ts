import path from 'node:path';
import type { NextConfig } from 'next';

const config: NextConfig = {
  output: 'export',
  basePath: '/admin',
  trailingSlash: true,
  turbopack: { root: path.join(__dirname, '../..') },
  // `npm test` checks the types; doing it here too would only slow the first start.
  typescript: { ignoreBuildErrors: true },
};

export default config;
