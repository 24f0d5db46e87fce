#!/bin/sh
# Fails when generating code from the OpenAPI file changes anything.
set -eu

print_checksums() {
  find server src/services/api/generated -type f -exec cksum {} + | sort -k 3
}

checksums_before=$(print_checksums)
npm run --silent generate
if [ "$checksums_before" != "$(print_checksums)" ]; then
  echo 'Generated code did not match server/api/openapi.yaml and was regenerated. Commit it.' >&2
  exit 1
fi
