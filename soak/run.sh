#!/usr/bin/env bash
# Installs the programs that are missing (on Debian, as root), then runs the soak tests.
set -euo pipefail
cd "$(dirname "$0")/.."
source .ci/install-tools.sh
install_soak_tools
node tools/run.mjs --web
exec npx vitest run --config soak/vitest.config.ts --reporter verbose "$@"
