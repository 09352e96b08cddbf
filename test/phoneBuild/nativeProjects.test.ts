import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  CACHE_DIRECTORY,
  createPackageCommand,
  PROJECT_DIRECTORY,
  runCommand,
} from '../../dev/scripts/processes';
import { dependencies } from '../../package.json';

function readProjectFile(path) {
  return readFileSync(join(PROJECT_DIRECTORY, path), 'utf8');
}

function hasNativeCode(packageName, platform) {
  return existsSync(
    join(PROJECT_DIRECTORY, 'node_modules', packageName, platform),
  );
}

let config;

beforeAll(async () => {
  config = JSON.parse(
    await runCommand(createPackageCommand('react-native', ['config'])),
  );
});

test.each(['ios', 'android'])(
  'every dependency with %s code is autolinked',
  platform => {
    const nativePackages = Object.keys(dependencies).filter(name =>
      hasNativeCode(name, platform),
    );

    const unlinkedPackages = nativePackages.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );

    expect(nativePackages).toContain('react-native-mmkv');
    expect(unlinkedPackages).toEqual([]);
  },
);

test('codegen accepts the specs of every native dependency', async () => {
  const output = await runCommand({
    executable: process.execPath,
    args: [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      '--targetPlatform=all',
      `--outputPath=${join(CACHE_DIRECTORY, 'codegen')}`,
    ],
  });

  expect(output).toContain('Done.');
});

test('Info.plist lists exactly the bundled fonts', () => {
  const listedFonts = readProjectFile('ios/Chalkline/Info.plist').match(
    /[\w-]+\.ttf/g,
  );

  expect(listedFonts).toEqual(
    readdirSync(join(PROJECT_DIRECTORY, 'src/assets/fonts')),
  );
});

test('the Xcode target compiles every Swift file', () => {
  const project = readProjectFile('ios/Chalkline.xcodeproj/project.pbxproj');
  const swiftFiles = readdirSync(
    join(PROJECT_DIRECTORY, 'ios/Chalkline'),
  ).filter(name => name.endsWith('.swift'));

  expect(swiftFiles).toContain('SceneDelegate.swift');
  expect(
    swiftFiles.filter(name => !project.includes(`/* ${name} in Sources */,`)),
  ).toEqual([]);
});

test('an iOS release build stops at a server address that is not https', async () => {
  const build = runCommand({
    executable: 'ios/prepare-release.sh',
    env: {
      CONFIGURATION: 'Release',
      CHALKLINE_SERVER_URL: 'http://api.club.example',
    },
  });

  await expect(build).rejects.toThrow('must start with https://');
});
