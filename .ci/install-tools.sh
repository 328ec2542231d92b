# Programs that the checks use. The product itself needs none of them.
TOOLS=${HALER_TOOLS:-/opt/haler-tools}
export PATH="$PATH:$TOOLS/bin:$TOOLS/synapse/bin:$TOOLS/seaweedfs/bin:$TOOLS/schemathesis/bin"

from_debian() {
  dpkg -s "$@" >/dev/null 2>&1 && return
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "$@" >/dev/null
}

from_pypi() {
  python3 -m venv "$TOOLS/$1"
  "$TOOLS/$1/bin/pip" install -q "$2"
}

install_tools() {
  from_debian chromium poppler-utils zbar-tools libxml2-utils postgresql dovecot-imapd dovecot-lmtpd
  [ -x "$TOOLS/bin/verapdf" ] || micromamba create -y -q -p "$TOOLS" -c conda-forge verapdf mailpit
  [ -x "$TOOLS/synapse/bin/synapse_homeserver" ] || from_pypi synapse matrix-synapse==1.167.1
}

install_soak_tools() {
  install_tools
  command -v weed >/dev/null || micromamba create -y -q -p "$TOOLS/seaweedfs" -c conda-forge seaweedfs=4.18
  command -v schemathesis >/dev/null || from_pypi schemathesis schemathesis==4.32.5
}
