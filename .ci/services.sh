# System packages and services for .ci/run, on Debian or Ubuntu.

run_as_root() {
  if [ "$(id -u)" -eq 0 ]; then "$@"; else sudo "$@"; fi
}

has_command() {
  command -v "$1" >/dev/null
}

wait_until() {
  for _ in $(seq 60); do
    "$@" >/dev/null 2>&1 && return
    sleep 0.5
  done
  echo "timed out after 30 s waiting for: $*" >&2
  return 1
}

install_system_packages() {
  local packages=()
  has_command pg_ctlcluster || packages+=(postgresql)
  has_command redis-server || packages+=(redis-server)
  [ -n "${CHROMIUM_PATH:-}" ] || has_command chromium || packages+=(chromium)
  [ "${#packages[@]}" -gt 0 ] || return 0

  run_as_root apt-get update -qq
  run_as_root env DEBIAN_FRONTEND=noninteractive \
    apt-get install -y -qq --no-install-recommends "${packages[@]}"
}

# The tests connect as postgres without a password. When no server on the default port allows that,
# a separate cluster on another port does, so an existing server's settings are never changed.
start_postgresql() {
  export DATABASE_URL="${DATABASE_URL:-postgres://postgres@127.0.0.1:5432/postgres}"
  psql --no-password "$DATABASE_URL" --command 'SELECT 1' >/dev/null 2>&1 && return

  local version port=5439
  version=$(ls /usr/lib/postgresql | sort -n | tail -n 1)
  [ -d "/etc/postgresql/$version/parwell_ci" ] ||
    run_as_root pg_createcluster "$version" parwell_ci --port "$port" --start-conf manual \
      --locale C.UTF-8 -- --auth trust
  pg_isready --quiet --host 127.0.0.1 --port "$port" ||
    run_as_root pg_ctlcluster "$version" parwell_ci start
  wait_until pg_isready --host 127.0.0.1 --port "$port"
  export DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres"
}

start_redis() {
  redis-cli -u "$REDIS_URL" ping >/dev/null 2>&1 && return
  redis-server --bind 127.0.0.1 --save '' --dir /tmp --daemonize yes
  wait_until redis-cli -u "$REDIS_URL" ping
}
