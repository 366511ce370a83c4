#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set: as it is, or to a throw-away cluster.
set -euo pipefail

if [ -z "${TEST_DATABASE_URL:-}" ]; then
  cluster=$(dirname "$0")/postgres-cluster.sh
  folder=$(mktemp -d)
  trap 'bash "$cluster" stop "$folder" 2>/dev/null || true; rm -rf "$folder"' EXIT
  TEST_DATABASE_URL=$(bash "$cluster" create "$folder")
  export TEST_DATABASE_URL
fi
"$@"
