// Reads the two native projects as far as that goes without building them.
import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { UI_LANGUAGES } from '@haler/core';
import { readXml } from '@haler/formats/xml';

const IOS = 'apps/mobile/ios';
const ANDROID = 'apps/mobile/android';
const read = (path: string) => readFileSync(path, 'utf8');
const matches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1] ?? '');
const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(name => join(folder, name));

const config: { dependencies: Record<string, { platforms: Record<string, unknown> }> } = JSON.parse(
  read(process.argv[2] ?? ''),
);
const libraries = Object.entries(config.dependencies);
assert(libraries.length > 0, 'No native library was found');
for (const [name, { platforms }] of libraries)
  assert(platforms.ios && platforms.android, `${name} is not linked on both platforms`);

const sources = [...filesIn(`${ANDROID}/app/src`), ...filesIn(`${IOS}/Haler`)];
for (const path of sources.filter(one => /\.(xml|plist|storyboard|entitlements)$/.test(one)))
  readXml(read(path).replace(/<!DOCTYPE[^>]*>/, ''));

const manifest = read(`${ANDROID}/app/src/main/AndroidManifest.xml`);
for (const resource of matches(manifest, /"@((?:mipmap|drawable)\/\w+)"/g)) {
  assert(
    sources.some(path => new RegExp(`${resource.replace('/', '[^/]*/')}\\.`).test(path)),
    `Android lacks ${resource}`,
  );
}
assert(
  !read(`${ANDROID}/app/build.gradle`).includes('signingConfigs.debug'),
  'A release would take the debug key',
);
for (const path of matches(read(`${ANDROID}/settings.gradle`), /includeBuild\(["'](.*?)["']\)/g))
  assert(existsSync(join(ANDROID, path)), `Gradle cannot find ${path}`);

const projectFile = `${IOS}/Haler.xcodeproj/project.pbxproj`;
createRequire(import.meta.url)('xcode')
  .project(projectFile)
  .parseSync();
const project = read(projectFile);
for (const path of matches(project, /path = "?((?:Haler|\.\.)\/[^";]+)/g))
  assert(existsSync(join(IOS, path)), `The Xcode project names a missing ${path}`);
for (const path of sources.filter(one => /\.(swift|mm?)$/.test(one)))
  assert(
    project.includes(`${path.split('/').at(-1)} in Sources`),
    `Xcode would not compile ${path}`,
  );

const info = read(`${IOS}/Haler/Info.plist`);
for (const font of matches(info, /<string>(\S+\.ttf)</g))
  assert(project.includes(`${font} in Resources`), `${font} is not in the iOS app`);
for (const language of UI_LANGUAGES) {
  const translated = matches(
    read(`${IOS}/Haler/${language}.lproj/InfoPlist.strings`),
    /^"(\w+)" = ".+";$/gm,
  );
  assert.deepEqual(
    translated.sort(),
    matches(info, /<key>(\w+UsageDescription)</g).sort(),
    `Permission texts in ${language}`,
  );
}

console.log(`Both projects read well, with ${libraries.length} native libraries`);
