// Builds each platform's release bundle, compiles it with hermesc and checks what it contains.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.cache/bundles';
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test)\/|^src\/.*__tests__|^node_modules\/(react-native-web|sql\.js)\//;

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1_000_000).toFixed(1)} MB`;
}

function listForbiddenSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources
    .map(source => path.relative('.', source))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
}

function checkBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  execFileSync(
    HERMESC_PATH,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );

  const forbiddenSources = listForbiddenSources(sourceMapPath);
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${forbiddenSources.join(', ')}`,
    );
  }
  process.stdout.write(
    `${platform}: ${formatFileSize(bytecodePath)} of Hermes bytecode\n`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkBundle('android');
checkBundle('ios');
