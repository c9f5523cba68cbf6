/** Generates the native projects in a temporary directory and checks their privacy settings. */
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkAndroidProject } from "./checkNativeConfigAndroid";
import { checkIosProject } from "./checkNativeConfigIos";

const PROJECT_ROOT = path.resolve(__dirname, "..");
const NODE_MODULES = path.join(PROJECT_ROOT, "node_modules");
const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "lib", "plugins"];

function runPrebuild(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(NODE_MODULES, path.join(outputDirectory, "node_modules"), "junction");
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: outputDirectory,
    stdio: ["ignore", "inherit", "inherit"],
  });
}

async function checkNativeConfig(): Promise<void> {
  const libraryFiles = readdirSync(NODE_MODULES, { recursive: true, encoding: "utf8" }).map(
    (file) => path.join(NODE_MODULES, file),
  );
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "tallyroll-prebuild-"));
  try {
    runPrebuild(outputDirectory);
    await checkAndroidProject(path.join(outputDirectory, "android"), libraryFiles);
    console.log("Android: no release permission, backup off, native right-to-left layout off.");
    checkIosProject(path.join(outputDirectory, "ios"), libraryFiles);
    console.log("iOS: no usage description, complete privacy manifest, right-to-left layout off.");
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

void checkNativeConfig();
