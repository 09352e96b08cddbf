import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, relative } from 'node:path';
import { ADMIN_LOGIN } from '../../dev/demo/testLogins';
import {
  CACHE_DIRECTORY,
  createPackageCommand,
  PROJECT_DIRECTORY,
  runCommand,
} from '../../dev/scripts/processes';

const BUILD_TIMEOUT_MS = 900_000;
const MAX_BYTECODE_MEGABYTES = 5.5;
const OUTPUT_DIRECTORY = join(CACHE_DIRECTORY, 'phone-build');
// React Native pins the compiler to its own Hermes runtime.
const reactNativeRequire = createRequire(require.resolve('react-native'));
const HERMESC_PATH = join(
  dirname(reactNativeRequire.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

// The flags of both commands are those of React Native's Gradle and Xcode release builds.
async function buildBundle(platform, entryFile, name) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${name}.js`);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await runCommand(
    createPackageCommand(
      'react-native',
      [
        'bundle',
        `--platform=${platform}`,
        `--entry-file=${entryFile}`,
        '--dev=false',
        '--minify=false',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
      ],
      { NODE_ENV: 'production' },
    ),
  );
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sources.map(source =>
    relative(PROJECT_DIRECTORY, source),
  );
  return { bundlePath, sourcePaths };
}

async function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand({
    executable: HERMESC_PATH,
    args: [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  });
  return statSync(bytecodePath).size / 1e6;
}

async function buildRelease(platform) {
  const bundle = await buildBundle(platform, 'index.js', platform);
  return { ...bundle, megabytes: await compileBytecode(bundle.bundlePath) };
}

const bundles = {};

// Metro caches each platform apart, so only the debug entry point gains from waiting.
beforeAll(async () => {
  async function buildAndroid() {
    bundles.android = await buildRelease('android');
    bundles.debug = await buildBundle('android', 'dev/phone/index.js', 'debug');
  }
  [bundles.ios] = await Promise.all([buildRelease('ios'), buildAndroid()]);
}, BUILD_TIMEOUT_MS);

describe.each(['ios', 'android'])('the %s release bundle', platform => {
  test(`compiles to under ${MAX_BYTECODE_MEGABYTES} MB of Hermes bytecode`, () => {
    const { megabytes } = bundles[platform];

    process.stdout.write(`${platform} bytecode: ${megabytes.toFixed(2)} MB\n`);
    expect(megabytes).toBeLessThan(MAX_BYTECODE_MEGABYTES);
  });

  test('holds no test login', () => {
    const source = readFileSync(bundles[platform].bundlePath, 'utf8');

    expect(source.includes(ADMIN_LOGIN.password)).toBe(false);
  });

  test('holds the app, and no development, test or browser module', () => {
    const { sourcePaths } = bundles[platform];
    const toolingPattern =
      /^(dev|e2e|test)\/|\.test\.tsx?$|node_modules\/(react-dom|react-native-web)\//;

    expect(sourcePaths).toContain('src/App.tsx');
    expect(sourcePaths.filter(path => toolingPattern.test(path))).toEqual([]);
  });

  test('holds one copy of react-hook-form', () => {
    const { sourcePaths } = bundles[platform];

    expect(
      sourcePaths.filter(path => path.includes('/react-hook-form/')),
    ).toHaveLength(1);
  });
});

test('the debug entry point bundles with the fake billing', () => {
  expect(bundles.debug.sourcePaths).toContain(
    'dev/standIns/createFakeBilling.ts',
  );
});
