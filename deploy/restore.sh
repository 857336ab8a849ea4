#!/usr/bin/env bash
# Loads the output of backup.sh into the empty database at DATABASE_URL and into STORAGE_DIRECTORY.
set -euo pipefail

cd "${1:?usage: restore.sh BACKUP_DIRECTORY}"
sha256sum --check --quiet SHA256SUMS

# One transaction, so a database that already has tables is left unchanged.
pg_restore --single-transaction --no-owner --no-privileges --dbname="$DATABASE_URL" database.dump
tar --extract --file=storage.tar --directory="$STORAGE_DIRECTORY"
