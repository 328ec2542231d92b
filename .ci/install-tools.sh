# Programs that the checks use. The product itself needs none of them.
TOOLS=${HALER_TOOLS:-/opt/haler-tools}
export PATH="$PATH:$TOOLS/bin:$TOOLS/synapse/bin"

install_tools() {
  local packages=(chromium poppler-utils zbar-tools libxml2-utils postgresql dovecot-imapd dovecot-lmtpd)
  if ! dpkg -s "${packages[@]}" >/dev/null 2>&1; then
    apt-get update -qq
    DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "${packages[@]}" >/dev/null
  fi
  [ -x "$TOOLS/bin/verapdf" ] || micromamba create -y -q -p "$TOOLS" -c conda-forge verapdf mailpit
  if [ ! -x "$TOOLS/synapse/bin/synapse_homeserver" ]; then
    python3 -m venv "$TOOLS/synapse"
    "$TOOLS/synapse/bin/pip" install -q matrix-synapse==1.167.1
  fi
}
