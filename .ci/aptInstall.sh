#!/usr/bin/env bash
# Installs Debian packages with no questions asked.
set -euo pipefail
command -v apt-get >/dev/null || { echo "There is no apt-get. Install ${*: -1} yourself." >&2; exit 1; }

apt=(env DEBIAN_FRONTEND=noninteractive apt-get -qq -o DPkg::Lock::Timeout=120)
[ "$(id -u)" = 0 ] || apt=(sudo "${apt[@]}")
# One source that cannot be reached must not stop the install.
"${apt[@]}" update >&2 || true
"${apt[@]}" install "$@" >&2
