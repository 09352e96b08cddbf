import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { ADMIN_LOGIN } from '../../dev/demo/testLogins';
import {
  CACHE_DIRECTORY,
  createPackageCommand,
  PROJECT_DIRECTORY,
  runCommand,
} from '../../dev/scripts/processes';

const BUILD_TIMEOUT_MS = 900_000;
const OUTPUT_DIRECTORY = join(CACHE_DIRECTORY, 'phone-build');
const HERMESC_PATH = join(
  dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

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

describe.each(['ios', 'android'])('the %s release bundle', platform => {
  let bundle;

  beforeAll(async () => {
    bundle = await buildBundle(platform, 'index.js', platform);
  }, BUILD_TIMEOUT_MS);

  test(
    'compiles to Hermes bytecode',
    async () => {
      const bytecodePath = `${bundle.bundlePath}.hbc`;
      await runCommand({
        executable: HERMESC_PATH,
        args: [
          '-O',
          '-w',
          '-emit-binary',
          '-output-source-map',
          '-out',
          bytecodePath,
          bundle.bundlePath,
        ],
      });

      const megabytes = statSync(bytecodePath).size / 1e6;
      process.stdout.write(
        `${platform} bytecode: ${megabytes.toFixed(2)} MB\n`,
      );
      expect(megabytes).toBeGreaterThan(1);
    },
    BUILD_TIMEOUT_MS,
  );

  test('holds no test login', () => {
    const source = readFileSync(bundle.bundlePath, 'utf8');

    expect(source.includes(ADMIN_LOGIN.password)).toBe(false);
  });

  test('holds the app, and no development, test or browser module', () => {
    const toolingPattern =
      /^(dev|e2e|test)\/|\.test\.tsx?$|node_modules\/(react-dom|react-native-web)\//;

    expect(bundle.sourcePaths).toContain('src/App.tsx');
    expect(
      bundle.sourcePaths.filter(path => toolingPattern.test(path)),
    ).toEqual([]);
  });
});

test(
  'the debug entry point bundles with the fake billing',
  async () => {
    const { sourcePaths } = await buildBundle(
      'android',
      'dev/phone/index.js',
      'debug',
    );

    expect(sourcePaths).toContain('dev/standIns/createFakeBilling.ts');
  },
  BUILD_TIMEOUT_MS,
);
