import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {join, relative, sep} from 'node:path';
import {z} from 'zod';
import {type BundleSummary, findBundleViolations} from './bundleRules';

// The steps of a release build that need no Android or Apple SDK. Run from the repository root.

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = 'build/native';
const ANDROID_ONLY_PACKAGES = [
  '@google/react-native-make-payment',
  'react-native-vision-camera-barcode-scanner',
];

const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const autolinkingSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({platforms: z.record(z.string(), z.object({}).nullable())}),
  ),
});
const sourceMapSchema = z.object({sources: z.array(z.string())});

/** Returns stdout. A failure throws an error that includes stderr. */
function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

function runReactNative(...cliArguments: string[]): string {
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...cliArguments,
  ]);
}

function reportFailure(message: string): void {
  console.error(`error: ${message}`);
  process.exitCode = 1;
}

function checkAutolinking(): void {
  const {dependencies} = autolinkingSchema.parse(
    JSON.parse(runReactNative('config')),
  );
  for (const [name, {platforms}] of Object.entries(dependencies)) {
    for (const platform of PLATFORMS) {
      const isExpected =
        platform === 'android' || !ANDROID_ONLY_PACKAGES.includes(name);
      if (Boolean(platforms[platform]) !== isExpected) {
        reportFailure(
          `${name} must ${isExpected ? '' : 'not '}be linked on ${platform}`,
        );
      }
    }
  }
  console.log(`autolinking: ${Object.keys(dependencies).length} libraries`);
}

function checkCodegen(): void {
  runReactNative('codegen', `--outputPath=${OUTPUT_DIRECTORY}/codegen`);
  console.log('codegen: done');
}

function buildBundle(platform: Platform, bundlePath: string): BundleSummary {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative(
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  );
  const {sources} = sourceMapSchema.parse(
    JSON.parse(readFileSync(sourceMapPath, 'utf8')),
  );
  return {
    byteCount: statSync(bundlePath).size,
    sourcePaths: sources.map(source =>
      relative('.', source).replaceAll(sep, '/'),
    ),
  };
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  const compilerPath = join(
    'node_modules/hermes-compiler/hermesc',
    HERMES_COMPILER_PATHS[process.platform] ?? 'linux64-bin/hermesc',
  );
  runCommand(compilerPath, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

function checkBundle(platform: Platform): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const summary = buildBundle(platform, bundlePath);
  const bytecodeByteCount = compileBytecode(bundlePath);
  console.log(
    `${platform}: ${summary.byteCount} bytes of JavaScript, ${bytecodeByteCount} bytes of Hermes bytecode`,
  );
  for (const violation of findBundleViolations(summary)) {
    reportFailure(`the ${platform} bundle ${violation}`);
  }
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkAutolinking();
checkCodegen();
PLATFORMS.forEach(checkBundle);
