/**
 * Checks `modules/store-billing` without either platform's SDK: the Swift and Kotlin files parse,
 * and autolinking finds the module. It checks no types.
 */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const MODULE_NAME = 'store-billing';

const TARGETS = [
  {
    platform: 'apple',
    language: 'swift',
    extension: '.swift',
    sourceDirectory: 'ios',
    moduleClass: 'StoreBillingModule',
  },
  {
    platform: 'android',
    language: 'kotlin',
    extension: '.kt',
    sourceDirectory: 'android/src',
    moduleClass: 'expo.modules.storebilling.StoreBillingModule',
  },
];

type Target = (typeof TARGETS)[number];

/** The parser wraps unexpected text in an `ERROR` node and inserts a missing token as empty text. */
function findInvalidNodes(node: SgNode): SgNode[] {
  const isInvalid = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isInvalid ? [node] : node.children().flatMap(findInvalidNodes);
}

function findSyntaxErrors({ language, extension, sourceDirectory }: Target): string[] {
  const directory = path.join(PROJECT_DIRECTORY, 'modules', MODULE_NAME, sourceDirectory);
  const filePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(directory, fileName));
  if (filePaths.length === 0) return [`${directory} contains no ${extension} file`];

  return filePaths.flatMap((filePath) => {
    const root = parse(language, readFileSync(filePath, 'utf8')).root();
    return findInvalidNodes(root).map((node) => {
      const { line, column } = node.range().start;
      return `${filePath}:${line + 1}:${column + 1}: syntax error`;
    });
  });
}

function findAutolinkingErrors({ platform, moduleClass }: Target): string[] {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(output);
  const linkedModule = modules.find(({ packageName }) => packageName === MODULE_NAME);

  // The two platforms nest the class name under different keys.
  const isLinked = linkedModule && JSON.stringify(linkedModule).includes(`"${moduleClass}"`);
  return isLinked ? [] : [`Autolinking for ${platform} does not register ${moduleClass}`];
}

registerDynamicLanguage({ swift, kotlin });

const errors = [...TARGETS.flatMap(findSyntaxErrors), ...TARGETS.flatMap(findAutolinkingErrors)];
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`${MODULE_NAME}: the Swift and Kotlin files parse, and both platforms link them.`);
}
