import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

const EXPORT_DIRECTORY = 'dist';
const MAX_MEGABYTES = { bytecode: 5.5, audio: 22, total: 30 };
const NON_PRODUCTION_SOURCE = /^\/?(dev|test)\/|^(?!.*node_modules).*\.test\.tsx?$/;

type PlatformExport = { bundle: string; assets: { path: string; ext: string }[] };

function readExportedJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, filePath), 'utf8'));
}

function sumMegabytes(filePaths: string[]): number {
  return (
    sumBy(uniq(filePaths), (filePath) => statSync(path.join(EXPORT_DIRECTORY, filePath)).size) / 1e6
  );
}

function checkSources(platform: string, { bundle }: PlatformExport): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/AppRoot.tsx'))
    throw new Error(`${bundle}.map does not list /AppRoot.tsx`);
  const unexpectedSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (unexpectedSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${unexpectedSources.join(', ')}`);
}

function checkSizes(platform: string, { bundle, assets }: PlatformExport): void {
  const filePathsByPart = {
    bytecode: [bundle],
    audio: assets.filter((asset) => asset.ext === 'mp3').map((asset) => asset.path),
    total: [bundle, ...assets.map((asset) => asset.path)],
  };
  for (const part of ['bytecode', 'audio', 'total'] as const) {
    const megabytes = sumMegabytes(filePathsByPart[part]);
    const report = `${platform} ${part}: ${megabytes.toFixed(2)} MB (limit ${MAX_MEGABYTES[part]} MB)`;
    if (megabytes > MAX_MEGABYTES[part]) throw new Error(report);
    console.log(report);
  }
}

const { fileMetadata } = readExportedJson<{ fileMetadata: Record<string, PlatformExport> }>(
  'metadata.json',
);
for (const [platform, platformExport] of Object.entries(fileMetadata)) {
  checkSources(platform, platformExport);
  checkSizes(platform, platformExport);
}
