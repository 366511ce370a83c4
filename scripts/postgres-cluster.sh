#!/usr/bin/env bash
# A throw-away PostgreSQL cluster on a free loopback port, for tests and benchmarks.
#   postgres-cluster.sh create DIR   makes and starts it in an empty folder, and prints its URL
#   postgres-cluster.sh start DIR
#   postgres-cluster.sh stop DIR
set -euo pipefail
action=$1
cd "$2"

# Debian keeps the server's programs off the PATH.
for bin in /usr/lib/postgresql/*/bin; do PATH=$bin:$PATH; done
if ! command -v initdb >/dev/null; then
  echo 'This needs the PostgreSQL server (initdb and pg_ctl) to be installed.' >&2
  exit 1
fi

# PostgreSQL refuses to run as root.
as_owner() { if [ "$(id -u)" = 0 ]; then runuser -u postgres -- "$@"; else "$@"; fi; }
start() { as_owner "$(command -v pg_ctl)" start --silent --wait -D cluster -l log >&2; }

case $action in
  create)
    port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
    node -p "crypto.randomUUID()" >password
    if [ "$(id -u)" = 0 ]; then chown -R postgres .; fi
    as_owner "$(command -v initdb)" -D cluster -U test --pwfile=password --auth=scram-sha-256 \
      --encoding=UTF8 --locale=C --no-sync >/dev/null
    printf "port = %s\nlisten_addresses = '127.0.0.1'\nunix_socket_directories = ''\nmax_connections = 300\n" \
      "$port" >>cluster/postgresql.conf
    start
    echo "postgres://test:$(cat password)@127.0.0.1:$port/postgres"
    ;;
  start) start ;;
  stop) as_owner "$(command -v pg_ctl)" stop --silent --wait -D cluster -m fast ;;
  *)
    echo 'Use create, start or stop.' >&2
    exit 2
    ;;
esac
