/** Exports the production iOS and Android bundles and checks their contents and size. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

type Platform = "ios" | "android";
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> };
type AssetMap = Record<string, { files: string[] }>;
type IndexSourceMap = { sections: { map: { sources: string[] } }[] };

const PROJECT_ROOT = path.resolve(__dirname, "..");
const JAVASCRIPT_DIRECTORY = path.join(PROJECT_ROOT, "build/javascript");
const BYTECODE_DIRECTORY = path.join(PROJECT_ROOT, "build/bytecode");
const PLATFORMS: Platform[] = ["ios", "android"];
const MAX_BYTECODE_MEGABYTES = 6;
const DEVELOPMENT_PATH_PATTERN = /^(dev|test)\//;
const FONT_PATTERN = /\.(ttf|otf|woff2?)$/;
const ALLOWED_FONT_PATTERN = /^assets\/fonts\/[^/]+\.ttf$|\/MaterialCommunityIcons\.ttf$/;
const HAS_HERMES_COMPILER = !(process.platform === "linux" && process.arch === "arm64");

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, "utf8")) as Content;
}

function getBundlePath(outputDirectory: string, platform: Platform): string {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, "metadata.json"));
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

function exportBundles(outputDirectory: string, flags: string[] = []): void {
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...["--output-dir", outputDirectory, "--source-maps", ...flags],
  ];
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", ...exportArguments], {
    cwd: PROJECT_ROOT,
    stdio: ["ignore", "inherit", "inherit"],
  });
}

function assertNoDevelopmentPaths(label: string, relativePaths: string[]): void {
  const matches = relativePaths.filter((file) => DEVELOPMENT_PATH_PATTERN.test(file));
  assert.ok(matches.length === 0, `${label} contains development files: ${matches.join(", ")}`);
}

function checkSources(platform: Platform): void {
  const sourceMapPath = `${getBundlePath(JAVASCRIPT_DIRECTORY, platform)}.map`;
  const sourcePaths = readJson<IndexSourceMap>(sourceMapPath)
    .sections.flatMap((section) => section.map.sources)
    .map((source) => source.replaceAll("\\", "/").replace(/^\//, ""));
  // Without this assertion, a change in the path format would make the next one pass vacuously.
  assert.ok(
    sourcePaths.some((sourcePath) => sourcePath.startsWith("app/")),
    `The ${platform} source map has no source under app/.`,
  );
  assertNoDevelopmentPaths(`The ${platform} bundle`, sourcePaths);
  console.log(`${platform}: ${sourcePaths.length} sources, none from dev/ or test/`);
}

function checkBytecodeSize(platform: Platform): void {
  const megabytes = statSync(getBundlePath(BYTECODE_DIRECTORY, platform)).size / 1e6;
  const size = `${megabytes.toFixed(2)} MB`;
  assert.ok(
    megabytes < MAX_BYTECODE_MEGABYTES,
    `The ${platform} bytecode is ${size}; the limit is ${MAX_BYTECODE_MEGABYTES} MB.`,
  );
  console.log(`${platform}: ${size} of Hermes bytecode (limit ${MAX_BYTECODE_MEGABYTES} MB)`);
}

function checkAssets(): void {
  const assetMap = readJson<AssetMap>(path.join(JAVASCRIPT_DIRECTORY, "assetmap.json"));
  const assetPaths = Object.values(assetMap)
    .flatMap((asset) => asset.files)
    .map((file) => path.relative(PROJECT_ROOT, file).replaceAll("\\", "/"));
  assertNoDevelopmentPaths("The asset map", assetPaths);

  const fontPaths = assetPaths.filter((assetPath) => FONT_PATTERN.test(assetPath));
  const unexpectedFonts = fontPaths.filter((fontPath) => !ALLOWED_FONT_PATTERN.test(fontPath));
  assert.ok(fontPaths.length > 0, "The asset map contains no font.");
  assert.ok(unexpectedFonts.length === 0, `Unexpected fonts: ${unexpectedFonts.join(", ")}`);
  console.log(`fonts: ${fontPaths.map((fontPath) => path.basename(fontPath)).join(", ")}`);
}

// Bytecode source maps omit JSON modules, so the contents are checked on a JavaScript export.
exportBundles(JAVASCRIPT_DIRECTORY, ["--no-bytecode", "--dump-assetmap"]);
PLATFORMS.forEach(checkSources);
checkAssets();

if (HAS_HERMES_COMPILER) {
  exportBundles(BYTECODE_DIRECTORY);
  PLATFORMS.forEach(checkBytecodeSize);
} else {
  console.warn("Bytecode size is unchecked: the Hermes compiler has no binary for Arm Linux.");
}
