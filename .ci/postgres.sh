#!/usr/bin/env bash
# Runs a command beside a throw-away PostgreSQL, whose address is in TEST_DATABASE_URL.
#   .ci/postgres.sh npm test
set -euo pipefail
[ $# -gt 0 ] || { echo "Usage: $0 COMMAND [ARGUMENT...]" >&2; exit 2; }

find_binaries() {
  local initdb
  initdb=$(command -v initdb || find /usr/lib/postgresql -name initdb 2>/dev/null | sort -V | tail -1)
  [ -n "$initdb" ] && dirname "$initdb"
}

# PostgreSQL refuses to run as root.
as_server=(env)
[ "$(id -u)" != 0 ] || as_server=(runuser -u nobody --)

if ! bin=$(find_binaries); then
  "$(dirname "$0")/aptInstall.sh" --no-install-recommends postgresql
  bin=$(find_binaries)
fi

folder=$(mktemp -d /tmp/relay-postgres.XXXXXX)
server() { (cd "$folder" && "${as_server[@]}" "$bin/$1" -D "$folder/data" "${@:2}" >/dev/null); }
trap 'server pg_ctl stop -m immediate || true; rm -rf "$folder"' EXIT

password=$(node -p 'crypto.randomUUID()')
echo "$password" >"$folder/password"
[ "$(id -u)" != 0 ] || chown -R nobody "$folder"
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => {
  process.stdout.write(String(s.address().port));
  s.close();
})')

server initdb -U relay -A scram-sha-256 --pwfile "$folder/password" -E UTF8 --no-locale --no-sync
server pg_ctl start -w -l "$folder/log" -o "-h 127.0.0.1 -p $port -k $folder" ||
  { cat "$folder/log" >&2; exit 1; }

TEST_DATABASE_URL="postgres://relay:$password@127.0.0.1:$port/postgres" "$@"
