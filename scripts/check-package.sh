#!/usr/bin/env bash
# Installs the package outside the checkout, and runs `demo` and `serve` from there.
# With no argument it installs what `npm pack` makes; or give it a git URL.
set -euo pipefail

folder=$(mktemp -d)
server=
trap '[ -z "$server" ] || kill "$server" 2>/dev/null; rm -rf "$folder"' EXIT

fail() {
  echo "$1" >&2
  exit 1
}

package=${1:-$folder/$(npm pack --silent --pack-destination "$folder" | tail -n 1)}
cd "$folder"
echo '{"private": true, "allowScripts": {"better-sqlite3": true}}' >package.json
npm install --no-audit --no-fund --loglevel=error "$package"
if ls node_modules | grep -E 'react|metro|hermes|vite|babel'; then
  fail "The package brought the app's toolchain with it."
fi

unset DATABASE_URL DATA_DIR SMTP_URL WEB_APP
export HOST=127.0.0.1 PORT=0 OPERATOR_KEY=an-operator-key-for-the-package-check
command=node_modules/.bin/doctor-companion

start() {
  : >output
  "$command" "$1" >>output 2>&1 &
  server=$!
  until url=$(grep -m 1 '^Listening on ' output); do
    kill -0 "$server" 2>/dev/null || fail "$1 did not start: $(cat output)"
    sleep 0.2
  done
  url=${url#Listening on }
}
stop() {
  kill -TERM "$server"
  wait "$server" || fail "The server did not stop cleanly: $(cat output)"
  server=
}
get() {
  node -e 'fetch(process.argv[1]).then(r => r.ok ? r.text().then(console.log) : process.exit(1))' "$url$1"
}
admin() { "$command" "$@" --url "$url" --key "$OPERATOR_KEY"; }

start demo
script=$(get /app/ | grep -o '/app/[^"]*\.js' | tail -n 1) || fail 'demo has no browser build.'
get "$script" >/dev/null || fail "demo does not serve $script."
admin period list | grep pending >/dev/null || fail 'demo has no pending period.'
stop

start serve
get /health >/dev/null || fail 'serve is not healthy.'
[ "$(admin facility list --json)" = '[]' ] || fail 'serve did not start empty.'
stop
echo 'The installed package runs demo and serve.'
