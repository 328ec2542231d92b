#!/usr/bin/env bash
# Checks what can be checked of the phone app without Apple's or Google's SDK. See docs/phones.md.
set -euo pipefail
root=$(cd "$(dirname "$0")/.." && pwd)
out=$(mktemp -d)
trap 'rm -rf "$out"' EXIT
cd "$root/apps/mobile"

hermesc=$root/node_modules/hermes-compiler/hermesc/linux64-bin/hermesc
[ "$(uname)" = Darwin ] && hermesc=${hermesc/linux64/osx}

for platform in android ios; do
  npx react-native bundle --platform $platform --dev false --minify false --max-workers 2 \
    --entry-file index.js --bundle-output "$out/$platform.js" >"$out/metro.log" 2>&1 ||
    { cat "$out/metro.log"; exit 1; }
  # Optimising would take a minute and find nothing more.
  "$hermesc" -O0 -w -emit-binary -out "$out/$platform.hbc" "$out/$platform.js"
  echo "$platform: $(($(wc -c <"$out/$platform.hbc") / 1000)) kB of Hermes bytecode"
done

npx react-native codegen --platform all --outputPath "$out/codegen" >"$out/codegen.log" 2>&1 ||
  { cat "$out/codegen.log"; exit 1; }
[ -n "$(find "$out/codegen" -name '*Spec.java')" ] || { echo 'Codegen wrote no interfaces'; exit 1; }

for patch in patches/*.patch; do
  git -C "$root" apply --check "$PWD/$patch" 2>/dev/null ||
    git -C "$root" apply --check --reverse "$PWD/$patch"
done

npx react-native config >"$out/config.json"
cd "$root"
npx tsx tools/check-native-projects.ts "$out/config.json"
